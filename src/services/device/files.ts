import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Loads the content. Check `sizeBytes` first, because the whole file is read into memory. */
  readBase64(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export interface Files {
  /** Resolves with null when the user cancels. Without `mimeTypes`, any file can be picked. */
  pickDocument(mimeTypes?: string[]): Promise<PickedDocument | null>;
  /** Writes `file` to the cache directory and opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the cached copies of the last picked and the last shared file. */
  deleteCachedFiles(): void;
}

const SHARE_DIRECTORY_NAME = 'shared';
/** expo-document-picker copies each picked file here and never deletes it. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

function deleteEarlierPicks(pickedFile: File): void {
  for (const entry of new Directory(Paths.cache, PICKER_DIRECTORY_NAME).list()) {
    if (entry.name !== pickedFile.name) entry.delete();
  }
}

/**
 * Returns the location for a file to share, and deletes the previously shared one. A file cannot be
 * deleted when its share sheet closes, because on Android the receiving app reads it later.
 */
export function prepareSharedFile(fileName: string): File {
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const phoneFiles: Files = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes ?? '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    deleteEarlierPicks(file);
    return { name: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
  },
  async shareFile({ name, mimeType, base64 }) {
    const file = prepareSharedFile(name);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
  },
  deleteCachedFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  },
};
