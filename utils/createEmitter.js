/** Returns an emitter of one event type. `addListener` returns the function that removes the listener. */
export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      listeners.forEach((listener) => listener(value));
    },
  };
}
