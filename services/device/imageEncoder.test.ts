import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { imageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function provideSource(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return { image, context };
}

test.each([
  ['landscape', 4032, 3024, { width: 1920 }],
  ['portrait', 3024, 4032, { height: 1920 }],
])('limits the longer edge of a %s photo', async (_orientation, width, height, expectedSize) => {
  const { context } = provideSource(width, height);

  await imageEncoder.encodeJpeg('file:///in.heic', 1920, 0.8);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('never enlarges a small photo', async () => {
  const { context } = provideSource(800, 600);

  await imageEncoder.encodeJpeg('file:///in.jpg', 1920, 0.8);

  expect(context.resize).not.toHaveBeenCalled();
});

test('re-encodes even a small JPEG, which drops its metadata', async () => {
  const { image } = provideSource(800, 600);

  expect(await imageEncoder.encodeJpeg('file:///in.jpg', 1920, 0.8)).toBe('file:///out.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases native memory when saving fails', async () => {
  const { image, context } = provideSource(800, 600);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(imageEncoder.encodeJpeg('file:///in.jpg', 1920, 0.8)).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
