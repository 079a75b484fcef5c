import type { z } from 'zod';

import type { RowStore } from './row-store.ts';

const LOCAL_VALUES_TABLE = 'localValues';

/** State that survives a restart and stays on this phone, such as the current hole. */
export interface LocalValue<Value> {
  /** Stored on phones: renaming it, or changing `schema`, needs a migration. */
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface LocalValues {
  getLocalValue<Value>(localValue: LocalValue<Value>): Value;
  setLocalValue<Value>(localValue: LocalValue<Value>, value: NoInfer<Value>): void;
}

export function createLocalValues(rowStore: RowStore, onChange: () => void): LocalValues {
  const valuesByKey = new Map<string, unknown>();
  return {
    getLocalValue<Value>({ key, schema, defaultValue }: LocalValue<Value>) {
      if (!valuesByKey.has(key))
        valuesByKey.set(key, schema.parse(rowStore.readValue(LOCAL_VALUES_TABLE, key) ?? defaultValue));
      return valuesByKey.get(key) as Value;
    },
    setLocalValue({ key, schema }, value) {
      rowStore.writeValues([{ table: LOCAL_VALUES_TABLE, id: key, value: schema.parse(value) }]);
      valuesByKey.set(key, value);
      onChange();
    },
  };
}
