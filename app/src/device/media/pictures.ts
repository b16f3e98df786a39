import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';
import type {VideoThumbnail} from 'expo-video';

import type {Picture, PictureSize, Pictures} from './types';

/** Writes only the pixels, and lets go of the image: a decoded photo takes tens of megabytes. */
export async function saveJpeg(
  image: ImageRef | VideoThumbnail,
  {maxSide, quality}: PictureSize,
): Promise<Picture> {
  const {width, height} = image;
  const resizing = ImageManipulator.manipulate(image).resize(
    width > height ? {width: Math.min(width, maxSide)} : {height: Math.min(height, maxSide)},
  );
  const resized = await resizing.renderAsync();
  try {
    return await resized.saveAsync({format: SaveFormat.JPEG, compress: quality});
  } finally {
    [resized, resizing, image].forEach(object => object.release());
  }
}

export const pictures: Pictures = {
  async shrink(uri, size) {
    // Loading turns the photo upright, so its longer side is known only afterwards.
    const loading = ImageManipulator.manipulate(uri);
    return saveJpeg(await loading.renderAsync().finally(() => loading.release()), size);
  },
};
