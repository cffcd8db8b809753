import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatBytes } from '@/lib/format/format-bytes';
import type { AllocateFile, JobEdit, JobServices } from '@/lib/jobs/job-editor';
import { hasSameContent } from '@/lib/jobs/job-status';
import { createExportTask, type ExportOptions } from '@/lib/report/export-task';
import { getPaperSize } from '@/lib/report/page-layout';
import { createDataUri } from '@/lib/report/placeholders';
import { buildReport } from '@/lib/report/report-model';
import { estimateReportBytes, type ImageQuality } from '@/lib/report/report-size';
import { writeReport } from '@/lib/report/write-report';
import type { FileStorage } from '@/lib/services/file-storage';
import { renderSignatureSvg } from '@/lib/signature/signature-svg';
import type { Deliverable, Signature } from '@/lib/storage/schemas/deliverable';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { Profile } from '@/lib/storage/schemas/profile';

import { getDeliverableFileName } from './deliverable-file-name';
import { signOffSchema, type SignOff } from './sign-off';

/** The PDF, and as much again for the reduced images or for the copy that the share sheet is given. */
const REQUIRED_SPACE_FACTOR = 2;

interface ExportRequest extends SignOff, ExportOptions {
  jobId: string;
  profile: Profile;
  imageQuality?: ImageQuality;
}

/** Builds the signed PDF and marks the job Delivered. A rejection leaves the job and its files as they were. */
export async function exportDeliverable(services: JobServices, request: ExportRequest): Promise<Deliverable> {
  const releaseScreen = services.display.keepAwake();
  try {
    const record = await services.jobs.editJobWithFiles(request.jobId, (allocateFile) =>
      writeDeliverable(services, request, allocateFile),
    );
    const deliverable = record.deliverables.at(-1);
    if (!deliverable) throw new Error(`job ${request.jobId} has no deliverable after its export`);
    return deliverable;
  } finally {
    releaseScreen();
  }
}

async function writeDeliverable(
  services: JobServices,
  request: ExportRequest,
  allocateFile: AllocateFile,
): Promise<JobEdit> {
  const { appInfo, clock, files, ids, jobs } = services;
  const { jobId, profile, imageQuality = 'full' } = request;
  const { signerName, strokes } = signOffSchema.parse(request);
  const task = createExportTask(request);
  await task.reportProgress('checking');

  const record = await jobs.loadJob(jobId);
  const deliverableId = ids.createId();
  const signedAt = clock.getTimestamp();
  const report = buildReport({
    record,
    profile,
    deliverableId,
    signOff: { signerName, strokes, signedAt },
    logoSource: await readLogoSource(files, profile),
    paperSize: getPaperSize(appInfo.regionCode),
  });
  await assertFreeSpace(files, estimateReportBytes(record, report.images)[imageQuality]);

  const pdfFile = allocateFile('pdf');
  const pageCount = await writeReport(services, { report, imageQuality, outputUri: pdfFile.uri, task });
  await task.reportProgress('verifying');
  const bytes = await verifyPdf(services, pdfFile.uri, pageCount);

  const signatureFile = allocateFile('svg');
  await files.writeFile(signatureFile.uri, renderSignatureSvg(strokes).source);
  await task.yieldToUi();

  const signature = { id: ids.createId(), jobId, signerName, imageUri: signatureFile.path, signedAt };
  return createDeliveryEdit(record, signature, {
    id: deliverableId,
    jobId,
    pdfUri: pdfFile.path,
    fileName: getDeliverableFileName(record.job),
    bytes,
    pageCount,
    createdAt: clock.getTimestamp(),
    signatureId: signature.id,
  });
}

function createDeliveryEdit(
  printedRecord: JobRecord,
  signature: Signature,
  deliverable: Deliverable,
): JobEdit {
  return (record) => {
    if (!hasSameContent(printedRecord, record)) {
      throw new UserFacingError(
        `the content of job ${record.job.id} changed during its export`,
        'The job changed while the PDF was being made. Check what’s included, then generate it again.',
      );
    }
    return {
      ...record,
      signatures: [...record.signatures, signature],
      deliverables: [...record.deliverables, deliverable],
    };
  };
}

async function readLogoSource(files: FileStorage, { logoUri }: Profile): Promise<string | undefined> {
  if (logoUri === undefined) return undefined;
  const bytes = await files.readBytes(files.getUri(logoUri)).catch((error: unknown) => {
    throw new UserFacingError(
      `the logo at ${logoUri} cannot be read`,
      'Your logo can’t be read from this phone. In Settings, choose it again or remove it.',
      { cause: error },
    );
  });
  return createDataUri('image/png', bytes);
}

async function assertFreeSpace(files: FileStorage, pdfBytes: number): Promise<void> {
  const requiredBytes = pdfBytes * REQUIRED_SPACE_FACTOR;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes === undefined || freeBytes >= requiredBytes) return;
  throw new UserFacingError(
    `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`,
    `There isn’t enough space on this phone. Free up ${formatBytes(requiredBytes - freeBytes)} and try again.`,
  );
}

/** Opens the file as a reader would, and resolves to its size in bytes. */
async function verifyPdf(
  { files, pdfRenderer }: JobServices,
  uri: string,
  expectedPageCount: number,
): Promise<number> {
  const { pageCount } = await pdfRenderer.getPageInfo(uri, 0);
  const bytes = await files.getFileSize(uri);
  if (pageCount !== expectedPageCount || !bytes) {
    throw new Error(
      `the PDF has pageCount ${pageCount} and ${bytes} bytes, expected ${expectedPageCount} pages`,
    );
  }
  return bytes;
}
