import type * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import type { Observable } from './observable';

/** A value that stays on the device and survives restarts. */
export interface StoredValue<Value> {
  state: Observable<Value>;
  load(): Promise<void>;
  /** Applies `getNextValue` to the stored value. `state` changes only after the commit. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

interface StoredValueOptions<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  /** Used while nothing valid is stored. */
  defaultValue: Value;
}

export function createStoredValue<Value>(
  database: Database,
  { key, schema, defaultValue }: StoredValueOptions<Value>,
): StoredValue<Value> {
  const state = createStore<Value>(() => defaultValue);

  function parseValue(storedValue: unknown): Value {
    const result = schema.safeParse(storedValue);
    return result.success ? result.data : defaultValue;
  }

  return {
    state,
    async load() {
      state.setState(parseValue(await database.read(({ keyValues }) => keyValues.find(key))), true);
    },
    async update(getNextValue) {
      const nextValue = await database.transact(async ({ keyValues }) => {
        const value = getNextValue(parseValue(await keyValues.find(key)));
        await keyValues.save(key, value);
        return value;
      });
      state.setState(nextValue, true);
    },
  };
}
