import { defineCollection } from './collection';
import { AppError } from './errors';
import type { Instant } from './time';

export const VOTE_KINDS = ['vote', 'poll'] as const;
type VoteKind = (typeof VOTE_KINDS)[number];

export const MINIMUM_OPTION_COUNT = 2;
export const MAXIMUM_OPTION_COUNT = 10;

export interface Turnout {
  ballotCount: number;
  /** The complex's apartments when `onePerApartment` is set, otherwise its approved residents. */
  eligibleCount: number;
}

export interface VoteResults extends Turnout {
  /** `optionCounts[i]` is the number of ballots for `options[i]`. */
  optionCounts: number[];
}

export interface Vote {
  id: string;
  complexId: string;
  question: string;
  description: string;
  options: string[];
  kind: VoteKind;
  opensAt: Instant;
  /** The first instant at which a ballot is refused. */
  closesAt: Instant;
  onePerApartment: boolean;
  /** Null until shortly after the vote closes, because residents can read this document. */
  finalResults: VoteResults | null;
  /** When the schedule next announces the vote or stores its results. Null once it has done both. */
  nextActionAt: Instant | null;
}

export interface Ballot {
  /** `getBallotId`. Creating the document is what allows one ballot only. */
  id: string;
  voteId: string;
  complexId: string;
  apartmentId: string;
  userId: string;
  optionIndex: number;
  /** Copied from the vote, so that one query finds a resident's ballots in the open votes. */
  voteClosesAt: Instant;
  at: Instant;
}

export const VOTES = defineCollection<Vote>('votes');
export const BALLOTS = defineCollection<Ballot>('ballots');

export type VotePhase = 'scheduled' | 'open' | 'closed';

export function getVotePhase(
  { opensAt, closesAt }: Pick<Vote, 'opensAt' | 'closesAt'>,
  now: Instant,
): VotePhase {
  if (now < opensAt) return 'scheduled';
  return now < closesAt ? 'open' : 'closed';
}

export function assertVoteIsOpen(vote: Vote, now: Instant): void {
  const phase = getVotePhase(vote, now);
  if (phase === 'open') return;
  throw new AppError(
    phase === 'closed' ? 'voteClosed' : 'voteNotOpen',
    `Vote ${vote.id} is ${phase}.`,
  );
}

export function getBallotId(
  { id, onePerApartment }: Vote,
  { userId, apartmentId }: Pick<Ballot, 'userId' | 'apartmentId'>,
): string {
  return `${id}_${onePerApartment ? apartmentId : userId}`;
}

/** A whole number from 0 to 100. */
export function getPercentage(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.min(100, Math.round((100 * count) / totalCount));
}
