import type { Point } from '@/lib/geometry/types';
import type {
  Annotation,
  LocationAnnotation,
  PolylineAnnotation,
  ShapeAnnotation,
  TextAnnotation,
} from '@/lib/markup/annotation';
import type { Handle } from '@/lib/markup/handles';
import type { MarkupContent } from '@/lib/markup/markup-content';
import type { JobLocations } from '@/lib/markup/numbering';
import type { AnnotationStyle, DeviceType } from '@/lib/storage/schemas/markup';

/** In screen points. A pointer that stays within this distance has tapped. */
export const MIN_DRAG_DISTANCE = 6;

/** A pointer that the tool does not claim at `down` pans the page, and sends only `tap`. */
export type ToolEvent = { type: 'down' | 'move' | 'up' | 'tap'; point: Point } | { type: 'cancel' };

export interface DrawingState {
  status: 'drawing';
  /** It keeps its identity until the pointer lifts. */
  stroke: Omit<PolylineAnnotation, 'points'>;
  rawPoints: Point[];
  /** SVG path data for `rawPoints`. */
  path: string;
}

/** Collects the points of a cable run or a calibration, one touch for each. */
export interface PickingState {
  status: 'picking';
  /** Its `points` are those already picked. */
  annotation: PolylineAnnotation;
  /** Present while a pointer is down. */
  pointer?: { origin: Point; position: Point; previewPoints: Point[] };
}

export interface PressingState {
  status: 'pressing';
  origin: Point;
  annotation: Annotation;
  handle?: Handle;
}

export interface DraggingState extends Omit<PressingState, 'status'> {
  status: 'dragging';
  /** The dragged annotation, then the cable runs that follow it. */
  previews: Annotation[];
  focusPoint?: Point;
}

/** The unfinished work of a tool. None of it is in the content or the history. */
export type ToolState =
  | { status: 'idle' }
  | { status: 'sizing'; origin: Point; annotation: PolylineAnnotation | ShapeAnnotation }
  | { status: 'placing'; annotation: LocationAnnotation }
  | { status: 'typing'; annotation: Annotation }
  | DrawingState
  | PickingState
  | PressingState
  | DraggingState;

/** What a tool needs the screen to do next. */
export type ToolRequest =
  | { type: 'edit_text'; annotation: TextAnnotation }
  | { type: 'edit_location'; annotation: LocationAnnotation }
  | { type: 'enter_length'; start: Point; end: Point };

export interface ToolContext {
  content: MarkupContent;
  otherLocations: JobLocations;
  selectedAnnotation: Annotation | undefined;
  style: AnnotationStyle;
  deviceType: DeviceType;
  /** Page units for each screen point at the current zoom. */
  scale: number;
  /** Called once for each annotation that a tool starts. */
  createId: () => string;
}

export interface ToolResult {
  state: ToolState;
  /** Annotations to add or replace, as one undo step. */
  changes?: Annotation[];
  /** Present when the selection changes. */
  selection?: { id: string | undefined };
  request?: ToolRequest;
}

export type Tool = (state: ToolState, event: ToolEvent, context: ToolContext) => ToolResult;

export const IDLE_STATE: ToolState = { status: 'idle' };
export const IDLE_RESULT: ToolResult = { state: IDLE_STATE };
