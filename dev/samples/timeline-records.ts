import dayjs from 'dayjs';

import { INK_COLORS } from '@/constants/theme';
import {
  buildDocument,
  buildJobRecord,
  buildMarkup,
  buildMarkupSummary,
  buildPhoto,
  buildTask,
  buildTextNote,
  buildVoiceNote,
  buildWorkItem,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { createTimestamp } from '@/lib/time/timestamp';

import { SAMPLE_JOB_DETAILS } from './sample-details';

const JOB = { ...SAMPLE_JOB_DETAILS, status: 'in_progress' } as const;

function createSiteTimestamp(time: string, daysAgo = 0): string {
  return `${dayjs().utcOffset('-08:00').subtract(daysAgo, 'day').format('YYYY-MM-DD')}T${time}:00.000-08:00`;
}

/** Two days with every kind of entry. */
export function buildTimelineRecord(): JobRecord {
  const [rackId, receptionId, officeId] = ['rack', 'reception', 'office'];
  return buildJobRecord({
    job: { ...JOB, activeWorkItemId: rackId },
    workItems: [
      buildWorkItem({ id: rackId, name: 'IDF-2 rack' }),
      buildWorkItem({ id: receptionId, name: 'Reception' }),
      buildWorkItem({ id: officeId, name: 'Open office 210, north wall by the freight elevator lobby' }),
    ],
    documents: [buildDocument({ addedAt: createSiteTimestamp('07:58', 1), pageCount: 3 })],
    tasks: [
      buildTask({ text: 'Label both ends of each drop', done: true, doneAt: createSiteTimestamp('09:41') }),
    ],
    captures: [
      buildPhoto({
        workItemId: officeId,
        capturedAt: createSiteTimestamp('08:10', 1),
        origin: 'library',
        caption: 'Before',
      }),
      buildTextNote({ capturedAt: createSiteTimestamp('08:30', 1), text: 'Dock door is open until 4.' }),
      buildMarkup({
        workItemId: receptionId,
        capturedAt: createSiteTimestamp('10:05', 1),
        editedAt: createSiteTimestamp('08:15'),
        summary: buildMarkupSummary({
          annotationCount: 12,
          pins: [
            { color: INK_COLORS.red, annotationId: 'pin-1', number: 1, workItemId: rackId },
            { color: INK_COLORS.red, annotationId: 'pin-2', number: 2, workItemId: receptionId },
          ],
        }),
      }),
      ...[undefined, 'Panel A', 'Panel B, Test result'].map((caption, index) =>
        buildPhoto({
          id: `rack-${index}`,
          workItemId: rackId,
          capturedAt: createSiteTimestamp('09:12'),
          caption,
        }),
      ),
      buildVoiceNote({
        workItemId: rackId,
        capturedAt: createSiteTimestamp('09:20'),
        transcriptStatus: 'done',
        transcript: 'Panel B terminated, ports 1 to 24. Ground bar was missing, added one.',
      }),
      buildPhoto({
        workItemId: receptionId,
        capturedAt: createSiteTimestamp('12:48'),
        origin: 'library_undated',
        caption: 'Outlet moved to the east wall',
      }),
    ],
  });
}

/** One capture a minute, four photos to each note, in equal runs for each work item. */
export function buildLargeTimelineRecord(captureCount: number, workItemCount: number): JobRecord {
  const workItems = Array.from({ length: workItemCount }, (_, sortIndex) =>
    buildWorkItem({ name: `Drop ${sortIndex + 1}`, sortIndex }),
  );
  const captures = Array.from({ length: captureCount }, (_, index) => {
    const commonFields = {
      workItemId: workItems[Math.floor((index * workItemCount) / captureCount)]?.id,
      capturedAt: createTimestamp(dayjs(DEFAULT_TIMESTAMP).add(index, 'minute').toDate()),
    };
    return index % 5 === 4
      ? buildTextNote({ ...commonFields, text: `Entry ${index + 1}` })
      : buildPhoto(commonFields);
  });
  return buildJobRecord({ job: JOB, workItems, captures });
}
