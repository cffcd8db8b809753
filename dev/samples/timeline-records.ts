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

const JOB = { status: 'in_progress', customerName: 'Harbor Dental Group', workOrderNo: '48213' } as const;

function createSiteTime(time: string, dayCountAgo = 0): string {
  return `${dayjs().utcOffset('-08:00').subtract(dayCountAgo, 'day').format('YYYY-MM-DD')}T${time}:00.000-08:00`;
}

/** Two days with every kind of entry. */
export function buildTimelineRecord(): JobRecord {
  const [rack, reception, office] = ['rack', 'reception', 'office'];
  const pin = { color: INK_COLORS.red };
  return buildJobRecord({
    job: { ...JOB, activeWorkItemId: rack },
    workItems: [
      buildWorkItem({ id: rack, name: 'IDF-2 rack' }),
      buildWorkItem({ id: reception, name: 'Reception' }),
      buildWorkItem({ id: office, name: 'Open office 210, north wall by the freight elevator lobby' }),
    ],
    documents: [buildDocument({ addedAt: createSiteTime('07:58', 1), pageCount: 3 })],
    tasks: [buildTask({ text: 'Label both ends of each drop', done: true, doneAt: createSiteTime('09:41') })],
    captures: [
      buildPhoto({
        workItemId: office,
        capturedAt: createSiteTime('08:10', 1),
        origin: 'library',
        caption: 'Before',
      }),
      buildTextNote({ capturedAt: createSiteTime('08:30', 1), text: 'Dock door is open until 4.' }),
      buildMarkup({
        workItemId: reception,
        capturedAt: createSiteTime('10:05', 1),
        editedAt: createSiteTime('08:15'),
        summary: buildMarkupSummary({
          annotationCount: 12,
          pins: [
            { ...pin, annotationId: 'pin-1', number: 1, workItemId: rack },
            { ...pin, annotationId: 'pin-2', number: 2, workItemId: reception },
          ],
        }),
      }),
      ...[undefined, 'Panel A', 'Panel B, Test result'].map((caption, index) =>
        buildPhoto({ id: `rack-${index}`, workItemId: rack, capturedAt: createSiteTime('09:12'), caption }),
      ),
      buildVoiceNote({
        workItemId: rack,
        capturedAt: createSiteTime('09:20'),
        transcriptStatus: 'done',
        transcript: 'Panel B terminated, ports 1 to 24. Ground bar was missing, added one.',
      }),
      buildPhoto({
        workItemId: reception,
        capturedAt: createSiteTime('12:48'),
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
    const shared = {
      workItemId: workItems[Math.floor((index * workItemCount) / captureCount)]?.id,
      capturedAt: createTimestamp(dayjs(DEFAULT_TIMESTAMP).add(index, 'minute').toDate()),
    };
    return index % 5 === 4 ? buildTextNote({ ...shared, text: `Entry ${index + 1}` }) : buildPhoto(shared);
  });
  return buildJobRecord({ job: JOB, workItems, captures });
}
