import type { ExportFormat } from '@golf/domain/account';

export interface ExportSharer {
  /** Writes `content` to a file named `fileName` and opens the system's share sheet for it. */
  shareExport(file: { fileName: string; format: ExportFormat; content: string }): Promise<void>;
  /** Deletes the files that `shareExport` wrote. */
  deleteExports(): void;
}
