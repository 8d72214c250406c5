export function createListeners<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event): void => [...listeners].forEach((listener) => listener(event)),
  };
}
