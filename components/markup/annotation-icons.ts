import type { IconName } from '@/components/ui/icon';
import type { AnnotationType } from '@/lib/markup/annotation';

export const ANNOTATION_ICONS: Record<AnnotationType, IconName> = {
  pen: 'draw',
  highlighter: 'marker',
  arrow: 'arrow-top-right',
  rectangle: 'rectangle-outline',
  ellipse: 'ellipse-outline',
  cloud: 'cloud-outline',
  text: 'format-text',
  pin: 'map-marker',
  device: 'cctv',
  cable_run: 'vector-polyline',
};
