import type { LocalFile, MediaFiles } from '@golf/mobile/src/services/media.ts';

function findResponse({ userId, fileName }: LocalFile): Promise<Response | undefined> {
  return caches.match(`/${fileName}`, { cacheName: userId });
}

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await findResponse(file);
  if (!response) throw new Error(`fileName ${file.fileName} is not stored`);
  return response.blob();
}

/** Keeps each account's files in a cache of its own, which survives a reload. */
export const browserMediaFiles: MediaFiles = {
  async copyFile(sourceUri, userId, fileName) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await caches.open(userId)).put(`/${fileName}`, new Response(blob));
    return { fileName, byteCount: blob.size };
  },
  hasFile: async (file) => (await findResponse(file)) !== undefined,
  getFileUri: async (file) => URL.createObjectURL(await readBlob(file)),
  async uploadFile(file, { url, headers, signal, onProgress }) {
    const blob = await readBlob(file);
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = ({ type }) => reject(new Error(`upload ended with event ${type}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  },
  async deleteFile({ userId, fileName }) {
    await (await caches.open(userId)).delete(`/${fileName}`);
  },
  async deleteAccountFiles(userId) {
    await caches.delete(userId);
  },
};
