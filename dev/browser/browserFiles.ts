import type { BackupFile } from '../../src/domain/backupParser';
import type { ExportFile, FileService } from '../../src/services/Services';

/** Downloads the file, in place of the share sheet. */
function shareFile({ name, mimeType, text }: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

function toBackupFile(file: File): BackupFile {
  return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

function pickFile(): Promise<BackupFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toBackupFile(file) : null);
    };
    input.click();
  });
}

/** A browser releases its object URLs with the page, so there is no cache to delete. */
export const browserFiles: FileService = {
  shareFile,
  pickFile,
  deleteCachedFiles: () => undefined,
};
