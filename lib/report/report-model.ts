import { getMarkupTitle } from '@/lib/captures/capture-labels';
import { countCaptures, type CaptureCounts } from '@/lib/captures/count-captures';
import type { SignOff } from '@/lib/deliverables/sign-off';
import type { Size } from '@/lib/geometry/types';
import type { Job } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { Profile } from '@/lib/storage/schemas/profile';
import type { Task } from '@/lib/storage/schemas/task';
import { formatDate, formatUtcOffset } from '@/lib/time/format-time';
import { buildTimeline, type Timeline, type TimelineEntry } from '@/lib/timeline/build-timeline';

import type { Bookmark } from './bookmarks';
import { listJobTotals, type JobTotal } from './job-totals';
import { getContentSize } from './page-layout';
import { listReportImages, type ReportImage } from './report-images';
import { estimateTextBytes } from './report-size';
import { buildReportDays, type ReportDay, type TimelineBlock, type WorkItemHeading } from './timeline-blocks';

const REPORT_ID_LENGTH = 8;

export const SECTION_BOOKMARKS = {
  summary: { id: 'summary', title: 'Summary' },
  tasks: { id: 'tasks', title: 'Tasks' },
  signOff: { id: 'sign-off', title: 'Customer sign-off' },
} satisfies Record<string, Bookmark>;

interface ReportInput {
  record: JobRecord;
  profile: Profile;
  deliverableId: string;
  signOff: SignOff & { signedAt: string };
  /** A data URI. */
  logoSource: string | undefined;
  /** In points. */
  paperSize: Size;
}

/** Everything that the PDF shows. */
export interface Report extends Pick<ReportInput, 'profile' | 'signOff' | 'logoSource' | 'paperSize'> {
  /** In every page's footer, such as `7F3A21C4`. */
  id: string;
  /** Without `notes`, which are the technician's own. */
  job: Pick<Job, 'title' | 'customerName' | 'siteAddress' | 'workOrderNo'>;
  contentSize: Size;
  /** The offset of most entries, such as `UTC−8`. A time with any other offset names its own. */
  siteUtcOffset: string;
  tasks: readonly Task[];
  openTasks: readonly Task[];
  captureCounts: CaptureCounts;
  totals: readonly JobTotal[];
  days: readonly ReportDay[];
  images: readonly ReportImage[];
  bookmarks: readonly Bookmark[];
  estimatedTextBytes: number;
}

export function buildReport({ record, deliverableId, ...input }: ReportInput): Report {
  const { title, customerName, siteAddress, workOrderNo } = record.job;
  const timeline = buildTimeline(record);
  const contentSize = getContentSize(input.paperSize);
  const days = buildReportDays(record, timeline, contentSize);
  return {
    ...input,
    id: deliverableId.slice(0, REPORT_ID_LENGTH).toUpperCase(),
    job: { title, customerName, siteAddress, workOrderNo },
    contentSize,
    siteUtcOffset: findCommonUtcOffset(timeline) ?? formatUtcOffset(input.signOff.signedAt),
    tasks: record.tasks,
    openTasks: record.tasks.filter((task) => !task.done),
    captureCounts: countCaptures(record.captures),
    totals: listJobTotals(record),
    days,
    images: listReportImages(timeline),
    bookmarks: [
      SECTION_BOOKMARKS.summary,
      SECTION_BOOKMARKS.tasks,
      ...days.map((day) => buildDayBookmark(day, input.signOff.signedAt)),
      SECTION_BOOKMARKS.signOff,
    ],
    estimatedTextBytes: estimateTextBytes(record),
  };
}

/** `Timeline · Friday, January 8`, with the year when it is not that of `signedAt`. */
export function getDayTitle(day: ReportDay, signedAt: string): string {
  return `Timeline · ${formatDate(day.timestamp, signedAt, 'dddd, MMMM D')}`;
}

/** Of equally common offsets, the first. A library photo can be from any place or season, so none counts. */
function findCommonUtcOffset({ days }: Timeline): string | undefined {
  const offsets = days
    .flatMap((day) => day.entries)
    .flatMap(listSiteTimestamps)
    .map(formatUtcOffset);
  const counts = new Map<string, number>();
  for (const offset of offsets) counts.set(offset, (counts.get(offset) ?? 0) + 1);
  const maxCount = Math.max(...counts.values());
  return offsets.find((offset) => counts.get(offset) === maxCount);
}

function listSiteTimestamps(entry: TimelineEntry): string[] {
  if (entry.type !== 'captures') return [entry.timestamp];
  return entry.captures
    .filter((capture) => capture.type !== 'photo' || capture.origin !== 'library')
    .map((capture) => capture.capturedAt);
}

function buildDayBookmark(day: ReportDay, signedAt: string): Bookmark {
  return {
    id: day.bookmarkId,
    title: getDayTitle(day, signedAt),
    children: day.blocks.flatMap(listBlockBookmarks),
  };
}

function listBlockBookmarks(block: TimelineBlock): Bookmark[] {
  if (block.type === 'task' || block.type === 'document') return [];
  if (block.type === 'photos') return block.segments.map(({ heading }) => getHeadingBookmark(heading));
  const markups = block.parts.filter((part) => part.type === 'markup');
  return [
    getHeadingBookmark(block.heading),
    ...markups.map(({ markup }) => ({ id: markup.id, title: `Markup: ${getMarkupTitle(markup)}` })),
  ];
}

function getHeadingBookmark({ bookmarkId, name }: WorkItemHeading): Bookmark {
  return { id: bookmarkId, title: name };
}
