import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from './types';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxEdgePixels, quality) {
    const context = ImageManipulator.manipulate(sourceUri);
    const renderedImages: ImageRef[] = [];
    try {
      // The first render applies the EXIF orientation, which decides which edge is the longer one.
      let image = await context.renderAsync();
      renderedImages.push(image);
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
        image = await context.renderAsync();
        renderedImages.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
      renderedImages.forEach((image) => image.release());
      context.release();
    }
  },
};
