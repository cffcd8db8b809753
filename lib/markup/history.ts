/** Each entry holds a list of up to MAX_ANNOTATION_COUNT references, so the stack has a limit. */
const MAX_UNDO_COUNT = 1000;

export interface History<Value> {
  undoStack: readonly Value[];
  current: Value;
  redoStack: readonly Value[];
  /** The `mergeKey` of the change that produced `current`. */
  mergeKey?: string;
}

export function createHistory<Value>(current: Value): History<Value> {
  return { undoStack: [], current, redoStack: [] };
}

/** Consecutive changes with one `mergeKey`, such as the keystrokes in a field, are one undo step. */
export function recordChange<Value>(
  history: History<Value>,
  value: Value,
  mergeKey?: string,
): History<Value> {
  if (value === history.current) return history;
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const undoStack = isMerged
    ? history.undoStack
    : [...history.undoStack, history.current].slice(-MAX_UNDO_COUNT);
  return { undoStack, current: value, redoStack: [], mergeKey };
}

export function undoChange<Value>(history: History<Value>): History<Value> {
  const { undoStack, current, redoStack } = history;
  const previous = undoStack.at(-1);
  if (previous === undefined) return history;
  return { undoStack: undoStack.slice(0, -1), current: previous, redoStack: [...redoStack, current] };
}

export function redoChange<Value>(history: History<Value>): History<Value> {
  const { undoStack, current, redoStack } = history;
  const next = redoStack.at(-1);
  if (next === undefined) return history;
  return { undoStack: [...undoStack, current], current: next, redoStack: redoStack.slice(0, -1) };
}
