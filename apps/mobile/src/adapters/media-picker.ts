import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary, type Asset, type CameraOptions } from 'react-native-image-picker';

import type { MediaPicker, MediaSource, PickResult } from '../services/media.ts';
import { createUprightCopy, MAX_IMAGE_SIDE_PIXELS } from './upright-copy.ts';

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
      maxWidth: MAX_IMAGE_SIDE_PIXELS,
      maxHeight: MAX_IMAGE_SIDE_PIXELS,
    });
    if (result.status !== 'picked') return result;
    try {
      return { status: 'picked', file: await createUprightCopy(result.file.uri) };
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
