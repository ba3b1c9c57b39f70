import type { Storage } from 'redux-persist';

/** Twice the page size of `GET /push/messages`, which bounds the unacknowledged, displayed ids. */
const MAX_ID_COUNT = 200;

/**
 * The most recent message ids, kept across restarts. When the storage fails, the log continues in
 * memory, so a full disk cannot hold back an alarm.
 */
export class MessageIdLog {
  private ids: string[] = [];
  private readonly loadPromise: Promise<void>;

  constructor(
    private readonly storage: Storage,
    private readonly storageKey: string,
  ) {
    this.loadPromise = this.loadIds().catch(() => undefined);
  }

  async getIds(): Promise<ReadonlySet<string>> {
    await this.loadPromise;
    return new Set(this.ids);
  }

  /** Resolves to false if the log already held every id. */
  async addIds(ids: string[]): Promise<boolean> {
    await this.loadPromise;
    const newIds = ids.filter((id) => !this.ids.includes(id));
    if (newIds.length === 0) return false;
    this.ids = [...this.ids, ...newIds].slice(-MAX_ID_COUNT);
    await this.storage.setItem(this.storageKey, JSON.stringify(this.ids)).catch(() => undefined);
    return true;
  }

  private async loadIds(): Promise<void> {
    this.ids = JSON.parse((await this.storage.getItem(this.storageKey)) ?? '[]');
  }
}
