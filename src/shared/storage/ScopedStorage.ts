import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Raise the version only together with a migration of the entries stored under the old one. */
const STORAGE_PREFIX = 'tagora:v1:';

type KeyValueStore = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'>;

/** JSON entries under one key prefix. */
export class ScopedStorage {
  private readonly prefix: string;
  private isCleared = false;

  constructor(
    private readonly store: KeyValueStore,
    scope: string,
  ) {
    this.prefix = `${STORAGE_PREFIX}${scope}:`;
  }

  /** Returns null if the entry is missing, is not JSON, or does not match `schema`. */
  async readEntry<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.store.getItem(this.prefix + name);
    if (text === null) return null;
    const [, json] = attempt((): unknown => JSON.parse(text));
    return schema.safeParse(json).data ?? null;
  }

  async writeEntry(name: string, value: unknown): Promise<void> {
    if (!this.isCleared) await this.store.setItem(this.prefix + name, JSON.stringify(value));
  }

  async removeEntries(names: string[]): Promise<void> {
    if (names.length > 0) await this.store.multiRemove(names.map((name) => this.prefix + name));
  }

  async listEntryNames(namePrefix = ''): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + namePrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Also ignores later writes, so that a request still in flight cannot restore an entry. */
  async clearEntries(): Promise<void> {
    this.isCleared = true;
    await this.removeEntries(await this.listEntryNames());
  }
}
