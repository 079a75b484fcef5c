import { File } from 'expo-file-system';

import { nativeMediaFiles } from './media-files.ts';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(() => ({ create: jest.fn() })),
  Paths: {},
}));

it('keeps the extension of a copied file', async () => {
  File.mockImplementation(() => ({ extension: '.mov', size: 500, copy: jest.fn() }));

  expect(await nativeMediaFiles.copyFile('file:///clip.mov', 'user', 'key')).toEqual({
    fileName: 'key.mov',
    byteCount: 500,
  });
});

it('reports the bytes sent', async () => {
  File.mockImplementation(() => ({
    upload: async (_url, options) => options.onProgress({ bytesSent: 20, totalBytes: 500 }),
  }));
  const onProgress = jest.fn();

  await nativeMediaFiles.uploadFile({ userId: 'user', fileName: 'key.mov' }, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(20);
});
