import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { nativeMediaPicker } from './media-picker.ts';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => jest.requireActual('../../test/image-manipulator-mock.ts'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

it.each([
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'unavailable' }],
  [
    { assets: [{ uri: 'a.mov', duration: 8.4 }] },
    { status: 'picked', file: { uri: 'a.mov', durationSeconds: 8.4 } },
  ],
])('maps the response %j', async (response, expectedResult) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativeMediaPicker.pickVideo('library', 15)).toEqual(expectedResult);
});

it('does not open a denied camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeMediaPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('returns an upright JPEG copy of a photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', width: 600, height: 800 }] });

  expect((await nativeMediaPicker.pickPhoto('library')).file).toEqual({
    uri: 'file:///upright.jpg',
    width: 800,
    height: 600,
  });
});
