import TextRecognition from '@react-native-ml-kit/text-recognition';

import { nativeTextRecognizer } from './text-recognizer.ts';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('../../test/image-manipulator-mock.ts'));

const frame = { left: 10, top: 20, width: 30, height: 15 };

beforeEach(() => {
  const elements = [{ text: '388', frame }, { text: 'unplaced' }];
  jest
    .mocked(TextRecognition.recognize)
    .mockResolvedValue({ text: '388', blocks: [{ lines: [{ elements }] }] });
});

it('recognizes the upright copy of the photo', async () => {
  await nativeTextRecognizer.recognizeText('file:///rotated.heic');

  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///upright.jpg');
});

it('returns the elements that have a frame as word boxes', async () => {
  expect((await nativeTextRecognizer.recognizeText('file:///card.jpg')).words).toEqual([
    { text: '388', ...frame },
  ]);
});
