import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFile } from '../domain/backupParser';
import type { ExportFile, FileService } from './Services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The file outlives the call, because an Android share target reads it afterwards. */
async function shareFile({ name, mimeType, text }: ExportFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function pickFile(): Promise<BackupFile | null> {
  // Android providers can report a .json file as application/octet-stream.
  const { assets } = await getDocumentAsync({ type: '*/*' });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return { sizeBytes: file.size, readBytes: () => file.bytes() };
}

function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const deviceFiles: FileService = { shareFile, pickFile, deleteCachedFiles };
