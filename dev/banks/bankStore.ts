import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';

/** The local banks' customers, consents and tokens, as named maps. */
export interface BankStore {
  getMap<Value>(name: string): Map<string, Value>;
  save(): void;
}

/** Starts from the content of `filePath`. Without a path, the state lasts as long as the process. */
export function openBankStore(filePath?: string): BankStore {
  const maps: Map<string, Map<string, unknown>> = filePath && existsSync(filePath)
    ? deserialize(readFileSync(filePath))
    : new Map();

  return {
    getMap<Value>(name: string) {
      const map = maps.get(name) ?? new Map();
      maps.set(name, map);
      return map as Map<string, Value>;
    },
    save() {
      if (filePath) writeFileSync(filePath, serialize(maps));
    },
  };
}
