import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { nativeExportSharer } from './export-sharer.ts';
import { nativeImageSharer } from './image-sharer.ts';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const csvExport = { fileName: 'golf.csv', format: 'csv', content: 'hole,strokes' };

function mockExportFile(write) {
  File.mockReturnValue({ uri: 'file:///cache/golf.csv', create: jest.fn(), write });
}

beforeEach(() => shareAsync.mockClear());

it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'shares the capture %s as a file URI',
  async (location) => {
    captureRef.mockResolvedValue(location);

    await nativeImageSharer.shareView({}, 'My round');

    expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', expect.anything());
  },
);

it('shares an export with its file type', async () => {
  mockExportFile(jest.fn());

  await nativeExportSharer.shareExport(csvExport);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/golf.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('does not share an export that could not be written', async () => {
  mockExportFile(jest.fn().mockRejectedValue(new Error('no space left')));

  await expect(nativeExportSharer.shareExport(csvExport)).rejects.toThrow('no space left');

  expect(shareAsync).not.toHaveBeenCalled();
});
