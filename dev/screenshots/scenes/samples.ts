import { SAMPLE_JOB_IDS } from '@/dev/samples/sample-job-ids';
import type { Scene } from '@/dev/screenshots/scene';

export const scenes: Scene[] = [
  { name: 'jobs', hasSampleJobs: true },
  { name: 'timeline', hasSampleJobs: true, path: `/jobs/${SAMPLE_JOB_IDS.cabling}` },
  {
    name: 'markup',
    hasSampleJobs: true,
    path: `/jobs/${SAMPLE_JOB_IDS.cabling}`,
    supportsLandscape: true,
    async prepare(preview) {
      const { captures } = await preview.readRecord(SAMPLE_JOB_IDS.cabling);
      const markupId = captures.find((capture) => capture.type === 'markup')?.id;
      await preview.relaunch(`/jobs/${SAMPLE_JOB_IDS.cabling}/markup/${markupId}?annotationId=D-02`);
      await preview.page.getByTestId('page-viewport').locator('img').nth(1).waitFor();
    },
  },
];
