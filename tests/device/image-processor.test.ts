import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { createDeviceImageProcessor } from '@/lib/device/image-processor';
import type { Size } from '@/lib/geometry/types';
import type { ImageRenderOptions } from '@/lib/services/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS: ImageRenderOptions = { maxSize: { width: 1600, height: 1600 }, format: 'jpeg', quality: 0.8 };

/** Like the library, applies each transform to the result of the one before. */
function mockSource(sourceSize: Size) {
  let size = sourceSize;
  const setSize = ({ width, height }: Size) => void (size = { width, height });
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/output', ...size }));
  const releaseImage = jest.fn();
  const context = {
    crop: jest.fn(setSize),
    resize: jest.fn(setSize),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: releaseImage })),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReset()
    .mockReturnValue(context as never);
  return { context, saveAsync, releaseImage };
}

function renderImage(options: Partial<ImageRenderOptions> = {}) {
  return createDeviceImageProcessor().renderImage('file:///photo.heic', { ...OPTIONS, ...options });
}

test('a large image is scaled down, and its own size is reported', async () => {
  mockSource({ width: 3000, height: 4000 });

  expect(await renderImage()).toEqual({
    uri: 'file:///cache/output',
    width: 1200,
    height: 1600,
    sourceSize: { width: 3000, height: 4000 },
  });
});

test('a small image is encoded again at its own size, which removes its EXIF data', async () => {
  const { context, saveAsync } = mockSource({ width: 640, height: 480 });

  await renderImage();

  expect(context.resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a crop is cut at the edge of the image, past which Android throws', async () => {
  const { context } = mockSource({ width: 1000, height: 1000 });

  await renderImage({ crop: { x: 900, y: 0, width: 100.7, height: 50 } });

  expect(context.crop).toHaveBeenCalledWith({ originX: 900, originY: 0, width: 100, height: 50 });
});

test('only Android scales down in halving steps', async () => {
  const { context } = mockSource({ width: 8000, height: 8000 });

  await renderImage();

  const widths = context.resize.mock.calls.map(([size]) => size.width);
  expect(widths).toEqual(Platform.OS === 'android' ? [4000, 2000, 1600] : [1600]);
});

test('the context and both images are released when saving fails', async () => {
  const { context, saveAsync, releaseImage } = mockSource({ width: 640, height: 480 });
  saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(renderImage()).rejects.toThrow('disk full');

  expect([context.release.mock.calls.length, releaseImage.mock.calls.length]).toEqual([1, 2]);
});

test('a second image is not decoded until the first is done', async () => {
  mockSource({ width: 640, height: 480 }).context.renderAsync.mockReturnValue(new Promise(() => {}));
  const processor = createDeviceImageProcessor();

  void processor.renderImage('file:///1.jpg', OPTIONS);
  void processor.renderImage('file:///2.jpg', OPTIONS);
  await new Promise(setImmediate);

  expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
});
