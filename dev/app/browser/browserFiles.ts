import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../../../src/services/device/files';

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Picks with the browser's file chooser, and shares as a download. */
export const browserFiles: Files = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes ?? '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) };
  },
  async shareFile({ name, mimeType, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = name;
    link.click();
  },
  // A download leaves no copy in the app.
  deleteCachedFiles: () => undefined,
};
