import type { KeyValueStorage } from '../../../src/runtime/services';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

/** In-memory storage with Android's row limit and the non-atomic `multiSet` of iOS. */
export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  readonly writtenKeys: string[] = [];
  /** Writes fail when this is 0, as on a full disk or in a terminated process. */
  remainingWriteCount = Infinity;
  isReadable = true;

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys: string[]) {
    if (!this.isReadable) throw new Error('Failed to read storage file');
    return keys.map((key) => {
      const text = this.items.get(key) ?? null;
      if (text !== null && Buffer.byteLength(text) > ANDROID_MAX_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return [key, text] as const;
    });
  }

  async multiSet(items: [string, string][]) {
    for (const [key, text] of items) {
      this.consumeWrite();
      this.items.set(key, text);
      this.writtenKeys.push(key);
    }
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) {
      this.consumeWrite();
      this.items.delete(key);
    }
  }

  private consumeWrite() {
    if (this.remainingWriteCount === 0) throw new Error('database or disk is full');
    this.remainingWriteCount -= 1;
  }
}
