import { showDialog } from './DialogHost';

const POLL_INTERVAL_MS = 100;
const POLLS_PER_DIALOG = 60;

/** Rejects if another worker holds any file under `directory`. An aborted write changes nothing. */
async function assertFilesUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') await assertFilesUnlocked(handle);
    else await (await handle.createWritable()).abort();
  }
}

async function isStorageLocked(): Promise<boolean> {
  try {
    await assertFilesUnlocked(await navigator.storage.getDirectory());
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/**
 * expo-sqlite's worker cannot recover from finding its files locked. They are locked by another
 * tab, and for a moment after a reload by the previous page's worker.
 */
export async function waitForStorage(): Promise<void> {
  for (let pollCount = 1; await isStorageLocked(); pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    if (pollCount % POLLS_PER_DIALOG !== 0) continue;
    await showDialog({
      title: 'Footnote is open in another tab',
      message: 'The preview works in one tab at a time. Close the other one first.',
      actions: [{ label: 'Try again', value: null }],
    });
  }
}
