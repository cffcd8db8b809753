import type { IconName } from '@/components/ui/icon';

/** An undefined `workItemId` is General. */
export function getWorkItemIcon(workItemId: string | undefined): IconName {
  return workItemId === undefined ? 'inbox' : 'map-marker';
}
