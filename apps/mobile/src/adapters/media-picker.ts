import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary, type Asset, type CameraOptions } from 'react-native-image-picker';

import type { MediaPicker, MediaSource, PickResult } from '../services/media.ts';

/** Keeps a scorecard's smallest digits legible to text recognition. */
const MAX_PHOTO_PIXELS = 3200;

async function pickAsset(
  source: MediaSource,
  options: CameraOptions,
): Promise<PickResult<Asset & { uri: string }>> {
  // The picker does not check this itself: on iOS a denied camera would open as a black viewfinder.
  if (source === 'camera' && !(await Camera.requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  const response = await (source === 'camera' ? launchCamera(options) : launchImageLibrary(options));
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  const asset = response.assets?.[0];
  return asset?.uri ? { status: 'picked', file: { ...asset, uri: asset.uri } } : { status: 'unavailable' };
}

export const nativeMediaPicker: MediaPicker = {
  async isCameraDenied() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async pickPhoto(source) {
    const result = await pickAsset(source, {
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_PIXELS,
      maxHeight: MAX_PHOTO_PIXELS,
    });
    if (result.status !== 'picked') return result;
    try {
      // Encoding again applies the EXIF rotation, converts HEIC and drops the location metadata.
      const image = await ImageManipulator.manipulate(result.file.uri).renderAsync();
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
      return { status: 'picked', file: { uri, width, height } };
    } catch {
      return { status: 'unavailable' };
    }
  },
  async pickVideo(source, maxDurationSeconds) {
    const result = await pickAsset(source, {
      mediaType: 'video',
      videoQuality: 'high',
      durationLimit: maxDurationSeconds,
    });
    if (result.status !== 'picked') return result;
    return {
      status: 'picked',
      file: { uri: result.file.uri, durationSeconds: result.file.duration ?? null },
    };
  },
};
