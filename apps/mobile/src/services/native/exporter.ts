import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Exporter } from '../exporter';
import { ensureDirectory, EXPORT_DIRECTORY_NAME } from './directories';

/** In points. `margins` applies on iOS; Android uses the document's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Files stay in the cache after sharing, because the receiving app may read them later. */
export const exporter: Exporter = {
  async shareCsv(fileName, csv) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    // Native string conversion may drop a leading byte order mark, so bytes are written.
    file.write(new TextEncoder().encode(csv));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName, html) {
    const file = getExportFile(fileName);
    // Without `textZoom`, Android applies the system's font scale to the document.
    const { uri: printedUri } = await printToFileAsync({ html, textZoom: 100, ...A4_PAGE });
    await new File(printedUri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};

function getExportFile(fileName: string): File {
  return new File(ensureDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)), fileName);
}
