export const SAMPLE_JOB_IDS = {
  /** In progress, with documents, a markup and every kind of capture. */
  cabling: 'sample-cabling',
  /** In progress. */
  cameras: 'sample-cameras',
  /** Delivered. */
  serviceCall: 'sample-service-call',
  /** An empty draft. */
  display: 'sample-display',
} as const;
