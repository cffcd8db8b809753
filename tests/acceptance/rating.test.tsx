import { createFakeServices } from '@/dev/fake-services';
import { createPdfBytes } from '@/dev/pdf.fake';
import { buildDeliverable, buildJobRecord, buildSignature, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { advanceTime, pressControl, renderApp } from '@/tests/support/render-app';

/** Opens the Delivered screen. With `isNewExport`, it opens the share sheet by itself. */
async function openDeliveredScreen({ exportCount, isNewExport = true, services = createFakeServices() }) {
  const signature = buildSignature();
  const deliverable = buildDeliverable({ signatureId: signature.id });
  const { files } = services;
  await files.writeFile(
    files.getUri(deliverable.pdfUri),
    await createPdfBytes([{ width: 612, height: 792 }]),
  );
  await renderApp({
    services,
    url: `/jobs/${DEFAULT_JOB_ID}/delivered?deliverableId=${deliverable.id}&share=${isNewExport}`,
    records: [
      buildJobRecord({ job: { status: 'delivered' }, signatures: [signature], deliverables: [deliverable] }),
    ],
    profile: { exportCount },
  });
  await advanceTime(1000);
  return services;
}

test('the first export asks for no rating', async () => {
  const { shareSheet, storeReview } = await openDeliveredScreen({ exportCount: 1 });

  expect(shareSheet.sharedFiles).toHaveLength(1);
  expect(storeReview.requestCount).toBe(0);
});

test('the second export asks for a rating, once the share sheet has closed', async () => {
  const services = createFakeServices();
  let closeShareSheet;
  services.shareSheet.sharePdf = () => new Promise((resolve) => (closeShareSheet = resolve));
  await openDeliveredScreen({ exportCount: 2, services });
  expect(services.storeReview.requestCount).toBe(0);

  closeShareSheet();
  await advanceTime(0);

  expect(services.storeReview.requestCount).toBe(1);
});

test('sharing an earlier PDF again asks for no rating', async () => {
  const { storeReview } = await openDeliveredScreen({ exportCount: 2, isNewExport: false });

  await pressControl('Share PDF');

  expect(storeReview.requestCount).toBe(0);
});
