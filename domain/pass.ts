import type { Address } from './apartment';
import { defineCollection } from './collection';
import type { Instant } from './time';

export const PASS_TYPES = ['pedestrian', 'vehicle'] as const;
export type PassType = (typeof PASS_TYPES)[number];

export type PassStatus = 'pending' | 'active' | 'used' | 'expired' | 'revoked';

export const PASS_CODE_LENGTH = 8;

/** What a guard may see of a pass. */
export interface Guest {
  type: PassType;
  guestName: string;
  plate: string | null;
  address: Address;
}

export interface Pass extends Guest {
  /** `getPassId` of the complex and the code, so that a check is one read. */
  id: string;
  complexId: string;
  apartmentId: string;
  userId: string;
  code: string;
  /** `getGuestSearchKeys` of the guest. */
  searchKeys: string[];
  validFrom: Instant;
  validTo: Instant;
  multiUse: boolean;
  /** Never stored as `expired`: `getPassStatus` derives that from `validTo`. */
  status: Exclude<PassStatus, 'expired'>;
  /** Set when staff rejected the pass, whose status is then `revoked`. */
  rejectionReason: string | null;
  /** When a single-use pass was used. */
  usedAt: Instant | null;
  /** True once its author has left the apartment. Only staff can then read it. */
  isArchived: boolean;
  createdAt: Instant;
  deleteAt: Date;
}

export interface PassEntry extends Guest {
  id: string;
  passId: string;
  complexId: string;
  apartmentId: string;
  guardId: string;
  at: Instant;
  deleteAt: Date;
}

export const PASSES = defineCollection<Pass>('passes');
export const PASS_ENTRIES = defineCollection<PassEntry>('passEntries');

export function getPassId(complexId: string, code: string): string {
  return `${complexId}_${code}`;
}

/** Whether the stored status can still change: the pass is neither used nor revoked. */
export function isRevocable({ status }: Pick<Pass, 'status'>): boolean {
  return status === 'pending' || status === 'active';
}

export function getPassStatus(pass: Pick<Pass, 'status' | 'validTo'>, now: Instant): PassStatus {
  return isRevocable(pass) && now > pass.validTo ? 'expired' : pass.status;
}
