import { createCanvas, loadImage } from '@napi-rs/canvas';

import { createFakeServices } from '@/dev/fake-services';
import { createFakePrinter } from '@/dev/printer.fake';
import { printHtmlInBrowser } from '@/dev/server/print-html';
import { scaleDownToFit } from '@/lib/device/pixel-sizes';

import { launchJobServices, seedJob } from './job-services';

/** In-memory services whose printer is Chromium and whose image processor really encodes. */
export async function createPrintingServices(browser, record, filesByPath = {}) {
  const services = createFakeServices();
  const { files, settings, writeTemporaryFile } = services;
  services.printer = createFakePrinter(settings, writeTemporaryFile, (request) =>
    printHtmlInBrowser(browser, request),
  );
  services.imageProcessor = {
    async renderImage(uri, { maxSize, quality }) {
      const image = await loadImage(await files.readBytes(uri));
      const { width, height } = scaleDownToFit(image, maxSize);
      const canvas = createCanvas(width, height);
      canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
      const bytes = await canvas.encode('jpeg', Math.round(quality * 100));
      return { uri: await writeTemporaryFile('jpg', bytes), width, height, sourceSize: image };
    },
  };
  for (const [path, bytes] of Object.entries(filesByPath)) await files.writeFile(files.getUri(path), bytes);
  await seedJob(services, record);
  return launchJobServices(services);
}
