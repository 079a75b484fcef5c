import type { MediaPicker, MediaSource, PickResult } from '@golf/mobile/src/services/media.ts';

import { isPermissionDenied } from './browser-permissions.ts';

function chooseFile(source: MediaSource, accept: string): Promise<PickResult<File>> {
  if (source === 'camera' && isPermissionDenied('camera')) return Promise.resolve({ status: 'denied' });
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { status: 'picked', file } : { status: 'cancelled' });
    };
    document.body.append(input);
    input.click();
  });
}

function readDurationSeconds(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onloadedmetadata = video.onerror = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : null);
  });
}

/** Both the camera and the library open the browser's file chooser. */
export const browserMediaPicker: MediaPicker = {
  isCameraDenied: async () => isPermissionDenied('camera'),
  async pickPhoto(source) {
    const result = await chooseFile(source, 'image/*');
    if (result.status !== 'picked') return result;
    try {
      const { width, height } = await createImageBitmap(result.file);
      return { status: 'picked', file: { uri: URL.createObjectURL(result.file), width, height } };
    } catch {
      return { status: 'unavailable' };
    }
  },
  async pickVideo(source) {
    const result = await chooseFile(source, 'video/*');
    if (result.status !== 'picked') return result;
    const uri = URL.createObjectURL(result.file);
    return { status: 'picked', file: { uri, durationSeconds: await readDurationSeconds(uri) } };
  },
};
