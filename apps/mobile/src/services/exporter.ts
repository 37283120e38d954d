/** Each method opens the system's share sheet. `fileName` includes its extension. */
export interface Exporter {
  /** Writes `csv` as UTF-8, without adding a byte order mark. */
  shareCsv(fileName: string, csv: string): Promise<void>;
  /** Prints `html` on A4 pages. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
