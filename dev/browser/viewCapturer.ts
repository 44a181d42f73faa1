import type { ViewCapturer } from '@/services/device/types';

async function loadLayer(element: Element): Promise<HTMLImageElement> {
  const image = new Image();
  image.src =
    element instanceof HTMLImageElement
      ? element.src
      : `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(element))}`;
  await image.decode();
  return image;
}

/** Paints the view's images and SVGs over each other at its layout size, which ignores a scaled parent as a phone does. */
export const canvasViewCapturer: ViewCapturer = {
  async captureJpeg(view) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be a DOM element');
    const canvas = document.createElement('canvas');
    canvas.width = view.offsetWidth * devicePixelRatio;
    canvas.height = view.offsetHeight * devicePixelRatio;
    const context = canvas.getContext('2d');
    if (!context) throw new Error('canvas has no 2d context');
    for (const element of Array.from(view.querySelectorAll('img, svg'))) {
      context.drawImage(await loadLayer(element), 0, 0, canvas.width, canvas.height);
    }
    return canvas.toDataURL('image/jpeg', 1);
  },
};
