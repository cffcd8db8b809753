// The job and the technician that the sample jobs, the generated documents and the scenes share.

export const SAMPLE_JOB_DETAILS = {
  title: 'Level 2 Cat6A build-out',
  customerName: 'Harbor Dental Group',
  siteAddress: '410 Pier Ave, Suite 200',
  workOrderNo: '48213',
};

export const SAMPLE_TASK_TEXTS = [
  'Check in with site contact',
  'Mount and ground the rack',
  'Pull cable on J-hooks',
  'Terminate the patch panels',
  'Label both ends of each drop',
  'Mount the access point',
  'Mount and aim both cameras',
  'Certify all 48 drops',
  'Firestop the sleeve above the corridor door',
  'Photograph each faceplate',
  'Remove packaging',
  'Walk through with customer',
];

export const SAMPLE_PROFILE = { techName: 'Sam Ortiz', company: 'Ortiz Low Voltage' };
