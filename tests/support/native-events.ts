type Listener = (payload: never) => void;

/** The `addListener` of an Expo module or shared object, with `emit` in place of the native side. */
export function createNativeEvents() {
  const entries = new Set<{ eventName: string; listener: Listener }>();
  return {
    addListener(eventName: string, listener: Listener) {
      const entry = { eventName, listener };
      entries.add(entry);
      return { remove: () => void entries.delete(entry) };
    },
    emit(eventName: string, payload?: unknown): void {
      for (const entry of [...entries]) {
        if (entry.eventName === eventName) Reflect.apply(entry.listener, undefined, [payload]);
      }
    },
    countListeners: () => entries.size,
  };
}

/** An error as an Expo module rejects with it. */
export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
