import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedPhoto } from '../services/media.ts';

/** Keeps the digits of a dense 18-hole scorecard about 25 pixels high. */
export const MAX_IMAGE_SIDE_PIXELS = 2800;

/** Encodes `imageUri` as a JPEG, which applies its EXIF rotation and drops its location metadata. */
export async function createUprightCopy(imageUri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(imageUri, {
    maxWidth: MAX_IMAGE_SIDE_PIXELS,
    maxHeight: MAX_IMAGE_SIDE_PIXELS,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    .finally(() => image.release());
  return { uri, width, height };
}
