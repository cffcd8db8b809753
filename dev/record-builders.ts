import type { MarkupCapture, PhotoCapture, TextCapture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { Deliverable, Signature } from '@/lib/storage/schemas/deliverable';
import type { JobDocument } from '@/lib/storage/schemas/document';
import type { Job } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { MarkupSummary } from '@/lib/storage/schemas/markup';
import { SCHEMA_VERSION } from '@/lib/storage/schemas/primitives';
import type { Task } from '@/lib/storage/schemas/task';
import type { WorkItem } from '@/lib/storage/schemas/work-item';

export const DEFAULT_JOB_ID = 'job-1';
export const DEFAULT_TIMESTAMP = '2027-01-08T09:00:00.000-08:00';

let idCount = 0;

function createIds(prefix: string): { id: string; jobId: string } {
  idCount += 1;
  return { id: `${prefix}-${idCount}`, jobId: DEFAULT_JOB_ID };
}

function createPath(extension: string, jobId = DEFAULT_JOB_ID): string {
  return `jobs/${jobId}/${createIds('file').id}.${extension}`;
}

export function buildJobRecord({
  job,
  ...collections
}: Partial<Omit<JobRecord, 'job'>> & { job?: Partial<Job> } = {}): JobRecord {
  return {
    schemaVersion: SCHEMA_VERSION,
    job: {
      id: DEFAULT_JOB_ID,
      title: 'Level 2 Cat6A build-out',
      status: 'draft',
      createdAt: DEFAULT_TIMESTAMP,
      updatedAt: DEFAULT_TIMESTAMP,
      ...job,
    },
    workItems: [],
    tasks: [],
    documents: [],
    captures: [],
    markupDrafts: [],
    signatures: [],
    deliverables: [],
    ...collections,
  };
}

export function buildWorkItem(overrides: Partial<WorkItem> = {}): WorkItem {
  return {
    ...createIds('work-item'),
    name: 'Rack A',
    sortIndex: 0,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...createIds('task'),
    text: 'Mount the rack',
    sortIndex: 0,
    done: false,
    source: 'manual',
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<JobDocument> = {}): JobDocument {
  return {
    ...createIds('document'),
    kind: 'work_order',
    fileName: 'WO-48213.pdf',
    localUri: createPath('pdf', overrides.jobId),
    mimeType: 'application/pdf',
    bytes: 40_000,
    addedAt: DEFAULT_TIMESTAMP,
    pageCount: 1,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoCapture> = {}): PhotoCapture {
  return {
    ...createIds('photo'),
    type: 'photo',
    origin: 'camera',
    capturedAt: DEFAULT_TIMESTAMP,
    localUri: createPath('jpg', overrides.jobId),
    reportImage: { uri: createPath('jpg', overrides.jobId), width: 1600, height: 1200, bytes: 350_000 },
    thumbnailUri: createPath('jpg', overrides.jobId),
    ...overrides,
  };
}

export function buildVoiceNote(overrides: Partial<VoiceCapture> = {}): VoiceCapture {
  return {
    ...createIds('voice'),
    type: 'voice',
    capturedAt: DEFAULT_TIMESTAMP,
    localUri: createPath('m4a', overrides.jobId),
    durationMs: 14_000,
    transcriptStatus: 'none',
    transcriptionAttemptCount: 0,
    ...overrides,
  };
}

export function buildTextNote(overrides: Partial<TextCapture> = {}): TextCapture {
  return {
    ...createIds('text'),
    type: 'text',
    capturedAt: DEFAULT_TIMESTAMP,
    text: 'Ground bar added.',
    ...overrides,
  };
}

export function buildMarkupSummary(overrides: Partial<MarkupSummary> = {}): MarkupSummary {
  return { annotationCount: 0, pins: [], devices: [], cableRuns: [], ...overrides };
}

export function buildMarkup(overrides: Partial<MarkupCapture> = {}): MarkupCapture {
  const { jobId } = overrides;
  return {
    ...createIds('markup'),
    type: 'markup',
    capturedAt: DEFAULT_TIMESTAMP,
    source: {
      type: 'image',
      uri: createPath('png', jobId),
      name: 'Level 2 plan',
      pageIndex: 0,
      pageCount: 1,
    },
    annotationsUri: createPath('json', jobId),
    summary: buildMarkupSummary(),
    flattenedImage: { uri: createPath('jpg', jobId), width: 4000, height: 3000, bytes: 900_000 },
    closeUpImages: [],
    thumbnailUri: createPath('jpg', jobId),
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    ...createIds('signature'),
    signerName: 'Dana Reyes',
    imageUri: createPath('svg', overrides.jobId),
    signedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildDeliverable(overrides: Partial<Deliverable> = {}): Deliverable {
  return {
    ...createIds('deliverable'),
    pdfUri: createPath('pdf', overrides.jobId),
    fileName: 'WO-48213 Harbor Dental Group.pdf',
    bytes: 6_200_000,
    pageCount: 11,
    createdAt: DEFAULT_TIMESTAMP,
    signatureId: 'signature-0',
    ...overrides,
  };
}
