import { createDevicePdfRenderer } from '@/lib/device/pdf-renderer';
import { PdfRendererModule } from '@/modules/pdf-renderer';
import { createCodedError } from '@/tests/support/native-events';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ getPageInfo: jest.fn(), renderRegion: jest.fn() }),
}));

const nativeModule = jest.mocked(PdfRendererModule);
const REQUEST = {
  uri: 'file:///plan.pdf',
  pageIndex: 2,
  region: { x: 10, y: 20, width: 300, height: 600 },
  widthPx: 900,
};

beforeEach(() => {
  nativeModule.getPageInfo.mockReset().mockResolvedValue({ width: 612, height: 792, pageCount: 25 });
  nativeModule.renderRegion.mockReset().mockResolvedValue('file:///cache/region.jpg');
});

test('getPageInfo asks for one page, with an empty password when there is none', async () => {
  await createDevicePdfRenderer().getPageInfo(REQUEST.uri, 2);

  expect(nativeModule.getPageInfo).toHaveBeenCalledWith('file:///plan.pdf', '', 2);
});

test('getPageInfo resolves to the size and the page count', async () => {
  const pageInfo = await createDevicePdfRenderer().getPageInfo(REQUEST.uri, 2);

  expect(pageInfo).toEqual({ size: { width: 612, height: 792 }, pageCount: 25 });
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
  nativeModule.getPageInfo.mockRejectedValue(createCodedError(code));

  await expect(createDevicePdfRenderer().getPageInfo(REQUEST.uri, 0)).rejects.toMatchObject({ failure });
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
  void renderer.getPageInfo(REQUEST.uri, 0);
  await new Promise(setImmediate);

  expect(nativeModule.getPageInfo).not.toHaveBeenCalled();
});
