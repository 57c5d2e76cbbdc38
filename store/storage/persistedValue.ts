import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createMutex } from '@/lib/mutex';
import { logFailure } from '@/services/errorLog';

export type PersistedValue<Value> = {
  /** Resolves to null when the value is absent, unreadable, invalid or of another version. */
  read: () => Promise<Value | null>;
  /** Tells an absent value from one that `read` could not return. */
  isStored: () => Promise<boolean>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
};

type PersistedValueOptions<Value> = {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Longest JSON text that `write` accepts. Android gives all of AsyncStorage 6 MB. */
  maxLength?: number;
};

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const CHUNK_LENGTH = 500_000;

const headerSchema = z.object({ version: z.number(), chunkKeys: z.array(z.string()) });

// Each operation makes several AsyncStorage calls, which must not interleave with another's.
const runExclusive = createMutex();

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const wouldSplitSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (wouldSplitSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores a JSON value as a header row at `key` and chunk rows at `key:0`, `key:1` and so on. */
export function createPersistedValue<Value>(options: PersistedValueOptions<Value>): PersistedValue<Value> {
  const { key, version, schema, maxLength = Infinity } = options;

  async function removeChunksExcept(keptKeys: string[]): Promise<void> {
    const chunkKeys = (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(`${key}:`));
    const staleKeys = chunkKeys.filter((chunkKey) => !keptKeys.includes(chunkKey));
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  }

  async function readValue(): Promise<Value | null> {
    const headerJson = await AsyncStorage.getItem(key);
    if (headerJson === null) return null;

    const header = headerSchema.parse(JSON.parse(headerJson));
    if (header.version !== version) return null;

    const chunkRows = await AsyncStorage.multiGet(header.chunkKeys);
    return schema.parse(JSON.parse(chunkRows.map(([, chunk]) => chunk).join('')));
  }

  async function writeValue(value: Value): Promise<void> {
    const json = JSON.stringify(value);
    if (json.length > maxLength) throw new RangeError(`JSON length ${json.length} exceeds maxLength ${maxLength}`);

    const chunkRows = splitIntoChunks(json).map((chunk, index): [string, string] => [`${key}:${index}`, chunk]);
    const chunkKeys = chunkRows.map(([chunkKey]) => chunkKey);
    await AsyncStorage.multiSet([...chunkRows, [key, JSON.stringify({ version, chunkKeys })]]);
    await removeChunksExcept(chunkKeys);
  }

  async function removeValue(): Promise<void> {
    await AsyncStorage.removeItem(key);
    await removeChunksExcept([]);
  }

  return {
    read: () => runExclusive(readValue).catch(logFailure(`Reading ${key}`)),
    isStored: () => AsyncStorage.getItem(key).then(Boolean, () => true),
    write: (value) => runExclusive(() => writeValue(value)),
    remove: () => runExclusive(removeValue),
  };
}
