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
  /** Deletes the cached copy of the last shared file. */
  deleteSharedFile(): void;
}

const SHARE_DIRECTORY_NAME = 'shared';
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Returns the location for a file to share, and deletes the previously shared one. A file cannot be
 * deleted when its share sheet closes, because on Android the receiving app reads it later.
 */
export function prepareSharedFile(fileName: string): File {
  deleteSharedFile();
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
    return { name: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
  },
  async shareFile({ name, mimeType, base64 }) {
    const file = prepareSharedFile(name);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFile,
};
