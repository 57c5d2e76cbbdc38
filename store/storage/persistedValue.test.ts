import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedValue } from './persistedValue';

const OPTIONS = { key: 'note', version: 1, schema: z.string() };
const note = createPersistedValue(OPTIONS);
const LARGE_TEXT = '📦'.repeat(700_000);

async function readRows() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => String(value));
}

it('reads back a value that spans several rows', async () => {
  await note.write(LARGE_TEXT);

  expect((await note.read()) === LARGE_TEXT).toBe(true);
});

it('keeps every row under 2 MB', async () => {
  await note.write('語'.repeat(1_000_000));

  expect(Math.max(...(await readRows()).map((row) => Buffer.byteLength(row)))).toBeLessThan(2_000_000);
});

it('never splits a surrogate pair across rows', async () => {
  await note.write(LARGE_TEXT);

  expect((await readRows()).filter((row) => !row.isWellFormed())).toHaveLength(0);
});

it('removes the rows that a shorter value no longer needs', async () => {
  await note.write(LARGE_TEXT);

  await note.write('short');

  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['note', 'note:0']);
});

it('rejects a value over maxLength', async () => {
  await expect(createPersistedValue({ ...OPTIONS, maxLength: 5 }).write('too long')).rejects.toThrow('maxLength 5');
});

it('reads a value of another version as null', async () => {
  await createPersistedValue({ ...OPTIONS, version: 2 }).write('text');

  expect(await note.read()).toBeNull();
});

it.each(['"truncat', '42'])('reads the corrupt row %s as null', async (row) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await note.write('text');

  await AsyncStorage.setItem('note:0', row);

  expect(await note.read()).toBeNull();
});
