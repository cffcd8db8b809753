import { createContext, use, type Context } from 'react';

/** A context without a default value, and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
