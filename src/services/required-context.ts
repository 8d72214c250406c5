import { createContext, use } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`This component needs a ${name} above it.`);
    return value;
  }
  return [Context, useValue] as const;
}
