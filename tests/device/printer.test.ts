import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDevicePrinter, PRINT_TIMEOUT_MS } from '@/lib/device/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const print = jest.mocked(printToFileAsync);
const REQUEST = {
  html: '<head></head><p>Report</p>',
  paperSize: { width: 595.5, height: 841.9 },
  margins: { top: 40, right: 30, bottom: 50, left: 20 },
};

beforeEach(() => {
  jest.useFakeTimers();
  print.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});

if (Platform.OS === 'android') {
  test('Android takes the margins from an @page rule, and the paper size in whole points', async () => {
    await createDevicePrinter().printToFile(REQUEST);

    expect(print).toHaveBeenCalledWith({
      html: '<head><style>@page { margin: 40pt 30pt 50pt 20pt; }</style></head><p>Report</p>',
      width: 596,
      height: 842,
      textZoom: 100,
    });
  });

  test('HTML without a head is refused instead of printing without margins', async () => {
    await expect(createDevicePrinter().printToFile({ ...REQUEST, html: '<p>' })).rejects.toThrow('</head>');
  });

  test('maxHtmlBytes stays under 20 MiB when encoded as base64', () => {
    expect((createDevicePrinter().maxHtmlBytes * 4) / 3).toBeLessThan(20 * 2 ** 20);
  });
} else {
  test('iOS takes the margins from the option, with no @page rule', async () => {
    await createDevicePrinter().printToFile(REQUEST);

    expect(print).toHaveBeenCalledWith({
      html: REQUEST.html,
      ...REQUEST.paperSize,
      margins: REQUEST.margins,
    });
  });
}

test('a second call waits for the first', async () => {
  print.mockReturnValue(new Promise(() => {}));
  const printer = createDevicePrinter();

  void printer.printToFile(REQUEST);
  void printer.printToFile(REQUEST);
  await jest.advanceTimersByTimeAsync(0);

  expect(print).toHaveBeenCalledTimes(1);
});

test('a call that hangs rejects after the timeout, and the next call prints', async () => {
  print.mockReturnValueOnce(new Promise(() => {}));
  const printer = createDevicePrinter();

  const results = Promise.allSettled([printer.printToFile(REQUEST), printer.printToFile(REQUEST)]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([
    { reason: { name: 'TimeoutError' } },
    { value: 'file:///cache/Print/1.pdf' },
  ]);
});
