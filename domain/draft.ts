import type { ErrorParams, ErrorReason } from './errors';
import type { RequestContent } from './operations/requests';
import type { Thousandths } from './reading';
import type { Instant, Period } from './time';

/** Raise it, and migrate older drafts, whenever the stored shape changes. */
export const DRAFT_VERSION = 1;

export interface DraftReading {
  meterId: string;
  valueThousandths: Thousandths;
  /** The index of its photo among the draft's photos. */
  photoIndex: number | null;
}

export type DraftContent =
  | { kind: 'request'; apartmentId: string; request: RequestContent }
  | { kind: 'readings'; apartmentId: string; period: Period; readings: DraftReading[] };

/** A sent form that the server has not accepted yet, as the phone stores it. */
export type Draft = DraftContent & {
  version: typeof DRAFT_VERSION;
  /** Also the `idempotencyKey` of every attempt. */
  id: string;
  createdAt: Instant;
  /** Why the server refused the draft. A refused draft is not sent again. */
  refusal: { reason: ErrorReason; params: ErrorParams } | null;
};

export type DraftOfKind<Kind extends Draft['kind']> = Extract<Draft, { kind: Kind }>;
