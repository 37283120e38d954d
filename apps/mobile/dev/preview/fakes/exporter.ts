import type { Exporter } from '@/services/exporter';

/** Downloads what the phone would share. A PDF is downloaded as the HTML that it is printed from. */
export const exporter: Exporter = {
  shareCsv: async (fileName, csv) => downloadFile(fileName, csv),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
  shareText: async (text) => downloadFile('shared.txt', text),
};

function downloadFile(fileName: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
