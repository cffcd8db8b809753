import dayjs from 'dayjs';

import type { BrowserServices } from '@/dev/browser/browser-services';
import type { Profile } from '@/lib/storage/schemas/profile';
import { createTimestamp } from '@/lib/time/timestamp';
import { createProfileStore } from '@/stores/profile-store';

import { createFloorPlanPdf } from './documents/floor-plan';
import { createWorkOrderPdf } from './documents/work-order';
import { SAMPLE_JOB_DETAILS, SAMPLE_PROFILE, SAMPLE_TASK_TEXTS } from './sample-details';
import { SAMPLE_JOB_IDS } from './sample-job-ids';
import { createSampleJob } from './sample-job-writer';
import { createSampleMarkup } from './sample-markup';

/** The latest sample entry is before this hour. Until then the samples end yesterday, never in the future. */
const LAST_ENTRY_HOUR = 12;

interface SampleContext {
  services: BrowserServices;
  profile: Profile;
  /** Sets the clock of `services` to a local time such as `09:12`. */
  setTime(daysAgo: number, time: string): void;
}

async function writeCablingJob({ services, setTime }: SampleContext): Promise<void> {
  setTime(1, '07:40');
  const job = await createSampleJob(services, SAMPLE_JOB_IDS.cabling, {
    ...SAMPLE_JOB_DETAILS,
    notes: 'Park behind the building. Ask for Dana.',
  });
  await job.attachPdf('work_order', 'WO-48213.pdf', await createWorkOrderPdf());
  const planId = await job.attachPdf('plan', 'Telecom plans.pdf', await createFloorPlanPdf());
  await job.addTasks(SAMPLE_TASK_TEXTS);
  setTime(1, '08:02');
  await job.completeTasks(0);
  await job.typeNote('Ceiling access is limited after 3 PM while patients are in.');

  setTime(1, '10:35');
  await job.startWorkItem('Corridor');
  await job.takePhoto('cable_bundle', 0, 'Sleeve above the corridor door');
  setTime(1, '13:50');
  await job.takePhoto('access_point', 0, 'AP-01');
  await job.takePhoto('dome_camera', 1, 'CAM-02');
  await job.completeTasks(2, 5, 6);

  setTime(0, '08:20');
  const openOfficeId = await job.startWorkItem('Open office 210');
  await job.takePhoto('faceplate', 2);
  await job.takePhoto('faceplate', 3);
  await job.takePhoto('tester', 4, 'Test result');
  setTime(0, '08:55');
  const rackId = await job.startWorkItem('IDF-2 rack');
  await job.completeTasks(1);

  setTime(0, '09:41');
  const receptionId = await job.startWorkItem('Reception');
  await job.takePhoto('faceplate', 4, 'After');
  await job.completeTasks(4);
  setTime(0, '10:05');
  await job.saveMarkup(planId, 1, createSampleMarkup({ rackId, receptionId, openOfficeId }));

  setTime(0, '11:12');
  await job.activateWorkItem(rackId);
  await job.takePhoto('wall_rack', 0, 'Rack');
  await job.takePhoto('patch_panel', 0, 'Panel A');
  await job.takePhoto('patch_panel', 2, 'Panel B');
  setTime(0, '11:20');
  await job.recordNote('Panel B terminated, ports 1 to 24. Ground bar was missing, added one.', 14_000);
  setTime(0, '11:24');
  await job.completeTasks(3);
}

async function writeCameraJob({ services, setTime }: SampleContext): Promise<void> {
  setTime(2, '12:30');
  const job = await createSampleJob(services, SAMPLE_JOB_IDS.cameras, {
    title: 'Dock camera replacement',
    customerName: 'Northline Freight',
    siteAddress: '88 Terminal Rd',
    workOrderNo: '48190',
  });
  await job.addTasks([
    'Sign in at the gatehouse',
    'Replace the camera at dock 1',
    'Replace the camera at dock 2',
    'Replace the camera at dock 3',
    'Seal each wall penetration',
    'Add the cameras to the recorder',
    'Check the night picture',
    'Return the old cameras',
    'Walk through with customer',
  ]);
  await job.completeTasks(0);
  setTime(2, '14:10');
  await job.startWorkItem('Dock 1');
  await job.takePhoto('outdoor_camera', 0, 'After');
  await job.takePhoto('tester', 0, 'Test result');
  await job.recordNote('Water in the old back box. Replaced the box and re-terminated.', 9000);
  setTime(2, '14:32');
  await job.completeTasks(1);
}

async function writeServiceCallJob({ services, setTime, profile }: SampleContext): Promise<void> {
  const details = {
    title: 'POS lane 3 offline',
    customerName: 'Cedar Market #114',
    siteAddress: '1900 Alder St',
    workOrderNo: '48102',
  };
  const scopeLines = ['Find the fault', 'Repair and test the drop', 'Run a test sale with the manager'];
  setTime(4, '14:05');
  const job = await createSampleJob(services, SAMPLE_JOB_IDS.serviceCall, details);
  await job.attachPdf('work_order', 'WO-48102.pdf', await createWorkOrderPdf({ ...details, scopeLines }));
  await job.addTasks(scopeLines);
  setTime(4, '14:14');
  await job.startWorkItem('Lane 3');
  await job.recordNote('Pair 3-6 open at the jack under the counter. Replaced the jack.', 8000);
  await job.completeTasks(0);
  setTime(4, '14:29');
  await job.takePhoto('faceplate', 1, 'New jack');
  await job.takePhoto('tester', 2, 'Test result');
  setTime(4, '14:36');
  await job.completeTasks(1, 2);
  setTime(4, '14:41');
  await job.signAndExport('Dana Reyes', profile);
}

async function writeDraftJob({ services, setTime }: SampleContext): Promise<void> {
  setTime(5, '16:20');
  await createSampleJob(services, SAMPLE_JOB_IDS.display, {
    title: 'Boardroom display',
    customerName: 'Lakeview Credit Union',
    siteAddress: '12 Shore Dr',
  });
}

/** Stores four jobs, and fills in a missing technician name. The app sees them at its next launch. */
export async function loadSampleJobs(browserServices: BrowserServices): Promise<void> {
  const profileStore = createProfileStore(browserServices);
  await profileStore.loadProfile();
  await profileStore.editProfile((profile) => ({ ...SAMPLE_PROFILE, ...profile }));

  const lastDay = dayjs().subtract(LAST_ENTRY_HOUR, 'hour');
  let time = lastDay;
  const clock = {
    fixedTimestamp: undefined,
    // Each reading is a second later, so that entries keep the order of their steps.
    getTimestamp() {
      time = time.add(1, 'second');
      return createTimestamp(time.toDate());
    },
  };
  const context: SampleContext = {
    services: { ...browserServices, clock },
    profile: profileStore.state.getState(),
    setTime(daysAgo, localTime) {
      time = dayjs(`${lastDay.subtract(daysAgo, 'day').format('YYYY-MM-DD')}T${localTime}`);
    },
  };
  for (const writeJob of [writeDraftJob, writeServiceCallJob, writeCameraJob, writeCablingJob]) {
    await writeJob(context);
  }
}
