import type { Scene } from '@/dev/screenshots/scene';

export const scenes: Scene[] = [{ name: 'jobs' }];
