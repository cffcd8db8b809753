import { captureRef } from 'react-native-view-shot';

import { createDeviceViewCapture } from '@/lib/device/view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

const captureView = () => createDeviceViewCapture().captureView({}, { quality: 0.9 });

test('the capture has no width or height, and uses renderInContext', async () => {
  await captureView();

  expect(captureRef).toHaveBeenCalledWith(expect.anything(), {
    format: 'jpg',
    quality: 0.9,
    useRenderInContext: true,
  });
});

test.each([
  ['/tmp/ReactNative/1.jpg', 'file:///tmp/ReactNative/1.jpg'],
  ['file:///data/cache/1.jpg', 'file:///data/cache/1.jpg'],
])('the result %s is the URI %s', async (location, expectedUri) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await captureView()).toBe(expectedUri);
});
