import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { throwStorageError } from './appError';

/** "v1" is the version of the key layout. A value of an older format is migrated by its schema. */
const KEY_PREFIX = 'handlens/v1/';

function parseValue<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function getKeyPrefix(directory: string): string {
  return `${KEY_PREFIX}${directory}/`;
}

async function listKeys(directory: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(directory)));
}

/** Resolves to undefined when the value is absent or does not match `schema`. */
export async function readValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return parseValue(await AsyncStorage.getItem(KEY_PREFIX + key), schema);
}

/**
 * Reads every key under `directory`. A value that cannot be parsed is left stored, and its key,
 * relative to `directory`, is in `unreadableKeys`.
 */
export async function readValues<Value>(
  directory: string,
  schema: z.ZodType<Value>,
): Promise<{ values: Value[]; unreadableKeys: string[] }> {
  const keys = await listKeys(directory);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const values: Value[] = [];
  const unreadableKeys: string[] = [];
  for (const [key, json] of entries) {
    const value = parseValue(json, schema);
    if (value === undefined) unreadableKeys.push(key.slice(getKeyPrefix(directory).length));
    else values.push(value);
  }
  return { values, unreadableKeys };
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)).catch(throwStorageError);
}

export function deleteValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key).catch(throwStorageError);
}

export async function deleteValues(directory: string): Promise<void> {
  const keys = await listKeys(directory);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
