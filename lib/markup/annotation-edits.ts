import { MAX_ANNOTATION_COUNT } from '@/constants/limits';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatInteger } from '@/lib/format/format-count';

import { isLocation, type Annotation, type TextAnnotation } from './annotation';
import { findAnnotation, getContent, type EditorState } from './editor-state';
import { recordChange } from './history';
import type { Calibration, MarkupContent } from './markup-content';
import { getNextDeviceLabel, getNextPinNumber, type JobLocations } from './numbering';
import { IDLE_STATE } from './tools/tool';
import { keepOnPage, moveAnnotation } from './transforms';

/** In screen points at the zoom where the original was made. */
const DUPLICATE_OFFSET = 28;

function recordContent(state: EditorState, change: Partial<MarkupContent>, mergeKey?: string): EditorState {
  return { ...state, history: recordChange(state.history, { ...getContent(state), ...change }, mergeKey) };
}

/** Throws a UserFacingError when the markup has no room for another annotation. */
export function assertAnnotationCapacity(state: EditorState): void {
  const annotationCount = getContent(state).annotations.length;
  if (annotationCount < MAX_ANNOTATION_COUNT) return;
  throw new UserFacingError(
    `annotationCount ${annotationCount} has reached MAX_ANNOTATION_COUNT`,
    `A markup holds up to ${formatInteger(MAX_ANNOTATION_COUNT)} marks. Delete one, or start another markup.`,
  );
}

/** Replaces each annotation that has the id of a change and adds the others, as one undo step. */
export function putAnnotations(
  state: EditorState,
  changes: readonly Annotation[],
  mergeKey?: string,
): EditorState {
  const isChanged = (change: Annotation): boolean =>
    JSON.stringify(change) !== JSON.stringify(findAnnotation(state, change.id));
  if (!changes.some(isChanged)) return state;
  const additions = changes.filter(({ id }) => !findAnnotation(state, id));
  if (additions.length > 0) assertAnnotationCapacity(state);
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const annotations = getContent(state).annotations.map(
    (annotation) => changesById.get(annotation.id) ?? annotation,
  );
  return recordContent(state, { annotations: [...annotations, ...additions] }, mergeKey);
}

export function deleteAnnotation(state: EditorState, id: string): EditorState {
  if (!findAnnotation(state, id)) return state;
  const annotations = getContent(state).annotations.filter((annotation) => annotation.id !== id);
  return { ...recordContent(state, { annotations }), selectedId: undefined };
}

/** Selects the copy. The copy of a pin or a device takes the next number, and no note or work item. */
export function duplicateAnnotation(
  state: EditorState,
  original: Annotation,
  copyId: string,
  otherLocations: JobLocations,
): EditorState {
  const { annotations, pageSize } = getContent(state);
  const distance = DUPLICATE_OFFSET * original.scale;
  let copy = moveAnnotation({ ...original, id: copyId }, { x: distance, y: distance }, pageSize);
  if (isLocation(copy)) copy = { ...copy, note: undefined, workItemId: undefined };
  if (copy.type === 'pin') copy = { ...copy, number: getNextPinNumber(annotations, otherLocations) };
  if (copy.type === 'device')
    copy = { ...copy, label: getNextDeviceLabel(copy.deviceType, annotations, otherLocations) };
  return { ...putAnnotations(state, [copy]), selectedId: copyId };
}

/** Empty `text` deletes the annotation, or adds none. */
export function setText(state: EditorState, annotation: TextAnnotation, text: string): EditorState {
  if (text === '') return deleteAnnotation(state, annotation.id);
  return putAnnotations(state, [keepOnPage({ ...annotation, text }, getContent(state).pageSize)]);
}

export function setNote(state: EditorState, id: string, note: string): EditorState {
  const location = findAnnotation(state, id);
  if (!location || !isLocation(location)) return state;
  return putAnnotations(state, [{ ...location, note: note === '' ? undefined : note }], `note:${id}`);
}

export function linkWorkItem(state: EditorState, id: string, workItemId: string | undefined): EditorState {
  const location = findAnnotation(state, id);
  return location && isLocation(location) ? putAnnotations(state, [{ ...location, workItemId }]) : state;
}

/** Moves the device to the end of the list, because the next label follows the last device's. */
export function setDeviceLabel(state: EditorState, id: string, label: string): EditorState {
  const device = findAnnotation(state, id);
  if (device?.type !== 'device' || device.label === label) return state;
  const otherAnnotations = getContent(state).annotations.filter((annotation) => annotation !== device);
  return recordContent(state, { annotations: [...otherAnnotations, { ...device, label }] }, `label:${id}`);
}

/** Returns to the cable run tool, which the calibration is for. */
export function setCalibration(state: EditorState, calibration: Calibration): EditorState {
  return { ...recordContent(state, { calibration }), toolName: 'cable_run', toolState: IDLE_STATE };
}
