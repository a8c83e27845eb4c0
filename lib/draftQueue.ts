import { type Draft, DRAFT_VERSION, type DraftContent } from '@/domain/draft';
import { AppError, hasReason, isTransientError } from '@/domain/errors';
import type { PhotoContent } from '@/domain/photo';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { AppDependencies, Unsubscribe } from './dependencies';
import type { DraftStorage } from './draftStorage';

interface DraftQueueOptions extends Pick<
  AppDependencies,
  'clock' | 'connectivity' | 'createId' | 'reportError'
> {
  storage: DraftStorage;
  sendDraft(draft: Draft, photos: PhotoContent[]): Promise<void>;
}

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAXIMUM_RETRY_DELAY_MS = MINUTE_MS;

/** True only when the server has certainly not applied the draft, and never will. */
function isRefusal(error: unknown): error is AppError {
  return (
    error instanceof AppError &&
    !isTransientError(error) &&
    !hasReason(error, 'unexpected', 'rateLimited', 'sessionExpired')
  );
}

/** Stores sent forms and sends them one by one, oldest first, until the server accepts or refuses each. */
export class DraftQueue {
  private drafts: Draft[] = [];
  private readonly listeners = new Set<() => void>();
  private isActive = false;
  private isOnline = false;
  private lastRun = Promise.resolve();
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: DraftQueueOptions) {}

  readonly getDrafts = (): Draft[] => this.drafts;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Loads the stored drafts and sends them whenever there is a connection. Returns the function that stops it. */
  start(): Unsubscribe {
    const { storage, connectivity, reportError } = this.options;
    this.isActive = true;
    this.lastRun = storage.readDrafts().then((drafts) => this.setDrafts(drafts), reportError);
    const unsubscribe = connectivity.subscribe((isOnline) => {
      this.isOnline = isOnline;
      this.scheduleRun();
    });
    return () => {
      this.isActive = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** Resolves when the draft is stored, which is before it is sent. */
  async addDraft(content: DraftContent, photos: PhotoContent[]): Promise<void> {
    const { storage, createId, clock } = this.options;
    const draft: Draft = {
      ...content,
      version: DRAFT_VERSION,
      id: createId(),
      createdAt: clock.getTime(),
      refusal: null,
    };
    await storage.writeDraft(draft, photos);
    this.setDrafts([...this.drafts, draft]);
    this.scheduleRun();
  }

  async removeDraft(draftId: string): Promise<void> {
    await this.options.storage.removeDraft(draftId);
    this.setDrafts(this.drafts.filter(({ id }) => id !== draftId));
  }

  /** Waits until the stored drafts are loaded and the current attempt has ended. */
  async removeApartmentDrafts(apartmentId: string): Promise<void> {
    await this.lastRun;
    for (const draft of this.drafts) {
      if (draft.apartmentId === apartmentId) await this.removeDraft(draft.id);
    }
  }

  readPhotos(draftId: string): Promise<PhotoContent[]> {
    return this.options.storage.readPhotos(draftId);
  }

  private setDrafts(drafts: Draft[]): void {
    this.drafts = drafts;
    this.listeners.forEach((listener) => listener());
  }

  /** Runs never overlap, so a draft is never in flight twice. */
  private scheduleRun(): void {
    this.lastRun = this.lastRun
      .then(() => this.sendWaitingDrafts())
      .catch(this.options.reportError);
  }

  private async sendWaitingDrafts(): Promise<void> {
    clearTimeout(this.retryTimer);
    for (const draft of this.drafts) {
      const isWaiting = draft.refusal === null && this.drafts.includes(draft);
      if (isWaiting && this.isActive && this.isOnline) await this.attemptDraft(draft);
    }
    if (this.isActive && this.isOnline && this.drafts.some(({ refusal }) => refusal === null)) {
      this.retryTimer = setTimeout(() => this.scheduleRun(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAXIMUM_RETRY_DELAY_MS);
    } else {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  private async attemptDraft(draft: Draft): Promise<void> {
    const { storage, sendDraft, reportError } = this.options;
    try {
      await sendDraft(draft, await storage.readPhotos(draft.id));
      await this.removeDraft(draft.id);
    } catch (error) {
      if (!(error instanceof AppError)) reportError(error);
      if (!isRefusal(error) || !this.drafts.includes(draft)) return;
      const refusedDraft = { ...draft, refusal: { reason: error.reason, params: error.params } };
      await storage.writeDraft(refusedDraft);
      this.setDrafts(this.drafts.map((other) => (other === draft ? refusedDraft : other)));
    }
  }
}
