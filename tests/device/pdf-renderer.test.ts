import { createDevicePdfRenderer } from '@/lib/device/pdf-renderer';
import { PdfRendererModule } from '@/modules/pdf-renderer';
import { createCodedError } from '@/tests/support/native-events';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ getPageSizes: jest.fn(), renderRegion: jest.fn() }),
}));

const nativeModule = jest.mocked(PdfRendererModule);
const REQUEST = {
  uri: 'file:///plan.pdf',
  pageIndex: 2,
  region: { x: 10, y: 20, width: 300, height: 600 },
  widthPx: 900,
};

beforeEach(() => {
  nativeModule.getPageSizes.mockReset().mockResolvedValue([]);
  nativeModule.renderRegion.mockReset().mockResolvedValue('file:///cache/region.jpg');
});

test('renderRegion passes the region with its size in pixels', async () => {
  await createDevicePdfRenderer().renderRegion({ ...REQUEST, password: 'secret' });

  expect(nativeModule.renderRegion).toHaveBeenCalledWith('file:///plan.pdf', 'secret', {
    pageIndex: 2,
    ...REQUEST.region,
    widthPx: 900,
    heightPx: 1800,
  });
});

test('renderRegion limits the longer side to 4096 pixels', async () => {
  const image = await createDevicePdfRenderer().renderRegion({ ...REQUEST, widthPx: 4000 });

  expect(image).toEqual({ uri: 'file:///cache/region.jpg', width: 2048, height: 4096 });
});

test('renderRegion refuses an empty region', async () => {
  const request = { ...REQUEST, region: { ...REQUEST.region, width: 0 } };

  await expect(createDevicePdfRenderer().renderRegion(request)).rejects.toThrow(RangeError);
});

test.each([
  ['ERR_PDF_LOCKED', 'locked'],
  ['ERR_PDF_DAMAGED', 'damaged'],
])('the code %s is the failure %s', async (code, failure) => {
  nativeModule.getPageSizes.mockRejectedValue(createCodedError(code));

  await expect(createDevicePdfRenderer().getPageSizes(REQUEST.uri)).rejects.toMatchObject({ failure });
});

test('another error, such as a full disk, does not call the file damaged', async () => {
  const error = createCodedError('ERR_UNEXPECTED');
  nativeModule.renderRegion.mockRejectedValue(error);

  await expect(createDevicePdfRenderer().renderRegion(REQUEST)).rejects.toBe(error);
});

test('a call waits for the render before it', async () => {
  nativeModule.renderRegion.mockReturnValue(new Promise(() => {}));
  const renderer = createDevicePdfRenderer();

  void renderer.renderRegion(REQUEST);
  void renderer.getPageSizes(REQUEST.uri);
  await new Promise(setImmediate);

  expect(nativeModule.getPageSizes).not.toHaveBeenCalled();
});
