export const JOB_TABS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'work-items', label: 'Work items' },
  { value: 'documents', label: 'Documents' },
] as const;

export type JobTab = (typeof JOB_TABS)[number]['value'];

export function parseJobTab(parameter: string | undefined): JobTab {
  return JOB_TABS.find((tab) => tab.value === parameter)?.value ?? 'timeline';
}
