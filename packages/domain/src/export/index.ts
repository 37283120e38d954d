export { createDiaryCsv } from './diaryCsv';
export { type ExportedEntry, listExportedEntries } from './exportedEntries';
