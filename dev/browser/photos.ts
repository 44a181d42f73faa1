import { encodeBase64 } from '@/dev/standIns/dataUri';
import type { ImageEncoder } from '@/services/device/types';

async function toDataUri(file: File): Promise<string> {
  return `data:${file.type};base64,${encodeBase64(new Uint8Array(await file.arrayBuffer()))}`;
}

export async function choosePhotoFiles(maxCount: number): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, maxCount)
      .map(toDataUri),
  );
}

export const canvasImageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxEdgePixels, quality) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, maxEdgePixels / Math.max(image.naturalWidth, image.naturalHeight));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.round(image.naturalWidth * scale),
      height: Math.round(image.naturalHeight * scale),
    });
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', quality);
  },
};
