import { appearanceSchema, type AppearanceStorage } from '@golf/mobile/src/services/appearance-storage.ts';
import type { ExportSharer } from '@golf/mobile/src/services/export-sharer.ts';

export const browserAppearanceStorage: AppearanceStorage = {
  readAppearance: () => appearanceSchema.parse(localStorage.getItem('appearance')),
  writeAppearance: (appearance) => localStorage.setItem('appearance', appearance),
};

/** Downloads the file instead of opening a share sheet. */
export const browserExportSharer: ExportSharer = {
  async shareExport({ fileName, content }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content]));
    link.click();
  },
  deleteExports: () => undefined,
};
