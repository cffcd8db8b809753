import { clampToPage } from '@/lib/markup/coordinates';
import { findSmallestWithin } from '@/lib/markup/hit-test';

import { dragOrOpenAnnotation, isHoldingAnnotation } from './drag-annotation';
import { createAnnotationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, MIN_DRAG_DISTANCE, type Tool } from './tool';

/** A tap asks for new text, or edits the text under it. The annotation is added when its text is entered. */
export const textTool: Tool = (state, event, context) => {
  if (isHoldingAnnotation(state)) return dragOrOpenAnnotation(state, event, context);
  const { content, scale } = context;
  if (event.type === 'down') {
    const texts = content.annotations.filter(({ type }) => type === 'text');
    const annotation = findSmallestWithin(texts, event.point, MIN_DRAG_DISTANCE * scale);
    return annotation ? { state: { status: 'pressing', origin: event.point, annotation } } : IDLE_RESULT;
  }
  if (event.type !== 'tap') return IDLE_RESULT;

  const position = clampToPage(event.point, content.pageSize);
  return {
    state: IDLE_STATE,
    request: {
      type: 'edit_text',
      annotation: { ...createAnnotationBase(context), type: 'text', position, text: '' },
    },
  };
};
