import { AppError, type ErrorInfo, isRetryable } from '../../models/errors';
import { type DocumentWrite, type OutboxEntry, outboxEntrySchema } from '../../models/writes';

import { toErrorInfo } from './firebase/toErrorInfo';
import { commitWrites } from './firebase/writes';
import { countBytes, listKeys, parseStoredJson, readTexts, removeKeys } from './storage/keyValue';
import { writeDurably } from './storage/writeDurably';

const MAX_ENTRY_COUNT = 500;
const MAX_OUTBOX_BYTES = 1_300_000;
const RETRY_DELAY_MS = 2000;
/** A sent entry stays listed this long, because the listener's copy can arrive after the acknowledgement. */
const SENT_RETENTION_MS = 10_000;

interface OutboxListener {
  onChange(entries: OutboxEntry[]): void;
  onChangeRefused(error: ErrorInfo): void;
}

/** One member's stored queue of writes. It sends them one at a time, in order, across restarts. */
export class Outbox {
  private readonly keyPrefix: string;
  private readonly listener: OutboxListener;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private entries: OutboxEntry[] = [];
  private nextSequence = 0;
  private lastStorageOperation: Promise<unknown>;
  private isLoaded = false;
  private isSending = false;
  private isClosed = false;

  constructor(memberId: string, listener: OutboxListener) {
    this.keyPrefix = `outbox/${memberId}/`;
    this.listener = listener;
    // After a failed read, storeEntry reads again and reports the error to its caller.
    this.lastStorageOperation = this.loadEntries().catch(() => undefined);
  }

  /** Resolves once the entry is stored on the device, not once it is sent. */
  enqueue(kind: OutboxEntry['kind'], writes: DocumentWrite[]): Promise<void> {
    const result = this.lastStorageOperation.then(() => this.storeEntry(kind, writes));
    this.lastStorageOperation = result.catch(() => undefined);
    return result;
  }

  async retryEntry(sequence: number): Promise<void> {
    const entry = this.entries.find((candidate) => candidate.sequence === sequence);
    if (entry?.status !== 'failed') return;
    await this.saveEntry({ ...entry, status: 'pending' });
    void this.sendPendingEntries();
  }

  async discardEntry(sequence: number): Promise<void> {
    await removeKeys([this.keyPrefix + sequence]);
    this.dropEntry(sequence);
  }

  /** Stops sending. The stored entries stay for the next instance. */
  close(): void {
    this.isClosed = true;
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  async closeAndErase(): Promise<void> {
    this.close();
    await this.lastStorageOperation;
    await removeKeys(await listKeys(this.keyPrefix));
  }

  private async loadEntries(): Promise<void> {
    const texts = await readTexts(await listKeys(this.keyPrefix));
    const entries = texts.flatMap((text) => outboxEntrySchema.safeParse(parseStoredJson(text)).data ?? []);
    this.setEntries(entries);
    this.nextSequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
    this.isLoaded = true;
    void this.sendPendingEntries();
  }

  private async storeEntry(kind: OutboxEntry['kind'], writes: DocumentWrite[]): Promise<void> {
    // Without the stored sequence numbers, a new entry could overwrite an unsent one.
    if (!this.isLoaded) await this.loadEntries();
    const entry: OutboxEntry = {
      sequence: this.nextSequence,
      queuedAt: Date.now(),
      kind,
      status: 'pending',
      writes,
    };
    const unsentEntries = [...this.entries.filter(({ status }) => status !== 'sent'), entry];
    if (
      unsentEntries.length > MAX_ENTRY_COUNT ||
      countBytes(JSON.stringify(unsentEntries)) > MAX_OUTBOX_BYTES
    ) {
      throw new AppError('outbox-full');
    }
    this.nextSequence += 1;
    await this.saveEntry(entry);
    void this.sendPendingEntries();
  }

  private findPendingEntry(): OutboxEntry | undefined {
    return this.isClosed ? undefined : this.entries.find(({ status }) => status === 'pending');
  }

  private async sendPendingEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      for (let entry = this.findPendingEntry(); entry; entry = this.findPendingEntry())
        await this.sendEntry(entry);
    } catch {
      // The entry is still pending and still first, so a retry keeps the order.
      this.startTimer(() => void this.sendPendingEntries(), RETRY_DELAY_MS);
    } finally {
      this.isSending = false;
    }
  }

  /** Throws when the outcome is unknown. A refusal by the server is an outcome. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const failure = await commitWrites(entry.writes).then(() => null, toErrorInfo);
    if (this.isClosed) return;
    if (failure && isRetryable(failure)) throw new AppError(failure.code);

    if (!failure) {
      await removeKeys([this.keyPrefix + entry.sequence]);
      this.replaceEntry({ ...entry, status: 'sent' });
      this.startTimer(() => this.dropEntry(entry.sequence), SENT_RETENTION_MS);
    } else if (entry.kind === 'message') {
      await this.saveEntry({ ...entry, status: 'failed' });
    } else {
      await this.discardEntry(entry.sequence);
      this.listener.onChangeRefused(failure);
    }
  }

  private startTimer(callback: () => void, delayMs: number): void {
    if (this.isClosed) return;
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, delayMs);
    this.timers.add(timer);
  }

  private async saveEntry(entry: OutboxEntry): Promise<void> {
    await writeDurably(this.keyPrefix + entry.sequence, entry);
    this.replaceEntry(entry);
  }

  private replaceEntry(entry: OutboxEntry): void {
    this.setEntries([...this.entries.filter(({ sequence }) => sequence !== entry.sequence), entry]);
  }

  private dropEntry(sequence: number): void {
    this.setEntries(this.entries.filter((entry) => entry.sequence !== sequence));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((a, b) => a.sequence - b.sequence);
    if (!this.isClosed) this.listener.onChange(this.entries);
  }
}
