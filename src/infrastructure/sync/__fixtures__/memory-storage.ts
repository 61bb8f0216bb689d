import sumBy from 'lodash/sumBy';
import type { Unsubscribe } from '@core/unsubscribe';
import type { DeviceStorage, ExternalWriteListener } from '../sync-ports';

/** One app instance's access to a MemoryStorage. Like localStorage, it writes a batch key by key. */
export class StorageConnection implements DeviceStorage {
  /** Keys that can still be set or removed before the instance counts as killed. */
  remainingWriteCount = Infinity;
  readonly writtenKeys: string[] = [];

  constructor(private readonly storage: MemoryStorage) {}

  async getAllKeys(): Promise<string[]> {
    if (!this.storage.isReadable) throw new Error('The storage is not readable.');
    return [...this.storage.entries.keys()];
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.storage.entries.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error('AsyncStorage rejects an empty batch.');
    for (const [key, value] of entries) {
      if (this.storage.isFull(key)) throw new Error(`There is no space for ${key}.`);
      this.countWrite(key);
      this.storage.entries.set(key, value);
      for (const [connection, listener] of this.storage.listeners) {
        if (connection !== this) listener(key, value);
      }
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    if (keys.length === 0) throw new Error('AsyncStorage rejects an empty batch.');
    for (const key of keys) {
      this.countWrite(key);
      this.storage.entries.delete(key);
    }
  }

  observeExternalWrites(listener: ExternalWriteListener): Unsubscribe {
    this.storage.listeners.set(this, listener);
    return () => this.storage.listeners.delete(this);
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`The instance was killed before it wrote ${key}.`);
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }
}

/** A device's storage, which outlives app instances and is shared by browser tabs. */
export class MemoryStorage {
  readonly listeners = new Map<StorageConnection, ExternalWriteListener>();
  isReadable = true;
  isFull = (_key: string): boolean => false;

  constructor(readonly entries = new Map<string, string>()) {}

  findKeys(fragment: string): string[] {
    return [...this.entries.keys()].filter((key) => key.includes(fragment));
  }

  countCharacters(): number {
    return sumBy([...this.entries], ([key, value]) => key.length + value.length);
  }
}
