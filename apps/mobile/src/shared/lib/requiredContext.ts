import { createContext, useContext } from "react";

/** A context with no default value, and the hook that reads it. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`This component must be inside ${name}.`);
    return value;
  }
  return [Context, useValue] as const;
}
