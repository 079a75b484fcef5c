import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportSharer } from '../services/export-sharer.ts';

const DIRECTORY_NAME = 'exports';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const nativeExportSharer: ExportSharer = {
  async shareExport({ fileName, format, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    // The file stays: on Android the receiving app reads it after this call resolves.
    await shareAsync(file.uri, { ...FILE_TYPES[format], dialogTitle: fileName });
  },
  deleteExports() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
