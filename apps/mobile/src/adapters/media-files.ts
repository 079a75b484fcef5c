import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile, MediaFiles } from '../services/media.ts';

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'uploads', userId);
}

function getFile({ userId, fileName }: LocalFile): File {
  return new File(getAccountDirectory(userId), fileName);
}

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const nativeMediaFiles: MediaFiles = {
  async copyFile(sourceUri, userId, baseName) {
    const source = new File(sourceUri);
    const fileName = baseName + source.extension;
    const destination = getFile({ userId, fileName });
    getAccountDirectory(userId).create({ intermediates: true, idempotent: true });
    await source.copy(destination);
    return { fileName, byteCount: destination.size };
  },
  hasFile: async (file) => getFile(file).exists,
  getFileUri: async (file) => getFile(file).uri,
  uploadFile: (file, { url, headers, signal, onProgress }) =>
    getFile(file).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
  deleteFile: (file) => deleteIfPresent(getFile(file)),
  deleteAccountFiles: (userId) => deleteIfPresent(getAccountDirectory(userId)),
};
