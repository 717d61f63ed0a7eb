import { useMemo } from 'react';
import type * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createAccountStorage } from './accountStorage';

const useAccountValues = create<Record<string, unknown>>()(
  persist(() => ({}), {
    name: 'values',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => createAccountStorage(null)),
  }),
);

function selectStorage(userId: string | null): void {
  useAccountValues.persist.setOptions({
    storage: createJSONStorage(() => createAccountStorage(userId)),
  });
}

/** Replaces every account value in memory with those stored for `userId`. */
export async function loadAccountValues(userId: string | null): Promise<void> {
  selectStorage(null);
  useAccountValues.setState({}, true);
  selectStorage(userId);
  await useAccountValues.persist.rehydrate();
}

export interface AccountValue<T> {
  useValue(): T;
  getValue(): T;
  setValue(value: T): void;
}

/**
 * Defines JSON state that survives a restart and is erased at sign-out. It is loaded before any
 * signed-in screen renders. A stored value that does not match `schema` reads as `defaultValue`.
 */
export function defineAccountValue<T>(
  name: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): AccountValue<T> {
  function parseValue(storedValue: unknown): T {
    const result = schema.safeParse(storedValue);
    return result.success ? result.data : defaultValue;
  }

  return {
    useValue() {
      const storedValue = useAccountValues((values) => values[name]);
      return useMemo(() => parseValue(storedValue), [storedValue]);
    },
    getValue: () => parseValue(useAccountValues.getState()[name]),
    setValue: (value) => useAccountValues.setState({ [name]: value }),
  };
}
