import { memo, type ReactElement } from 'react';

import { doRectsIntersect } from '@/lib/geometry/rects';
import type { Annotation } from '@/lib/markup/annotation';
import { getAnnotationBounds } from '@/lib/markup/annotation-bounds';
import type { Calibration } from '@/lib/markup/markup-content';
import { getRunLabelRect, layOutRunLabels } from '@/lib/markup/run-labels';

import { AnnotationGraphics } from './annotation-graphic';
import { PageSvg, type PageSvgProps } from './page-svg';

interface AnnotationLayerProps extends PageSvgProps {
  annotations: readonly Annotation[];
  calibration: Calibration | undefined;
}

/**
 * Draws the annotations that reach into `pageRect`, then `children` in page units. The editor, the magnifier
 * and flattening all use it.
 */
export const AnnotationLayer = memo(function AnnotationLayer({
  annotations,
  calibration,
  pageRect,
  size,
  children,
}: AnnotationLayerProps): ReactElement {
  const visibleAnnotations = annotations.filter((annotation) =>
    doRectsIntersect(getAnnotationBounds(annotation), pageRect),
  );
  // Laid out before culling, so that a label has the same position in every view of the page.
  const runLabels = layOutRunLabels(annotations, calibration);
  const visibleLabels = runLabels.filter((label) => doRectsIntersect(getRunLabelRect(label), pageRect));
  return (
    <PageSvg pageRect={pageRect} size={size}>
      <AnnotationGraphics annotations={visibleAnnotations} runLabels={visibleLabels} />
      {children}
    </PageSvg>
  );
});
