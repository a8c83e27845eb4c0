import Joi from 'joi';

import { createTextSchema, idSchema, instantSchema } from '@/domain/schemas';
import type { Instant } from '@/domain/time';
import {
  MAXIMUM_OPTION_COUNT,
  MINIMUM_OPTION_COUNT,
  type Turnout,
  type Vote,
  VOTE_KINDS,
  type VoteResults,
} from '@/domain/vote';

import { defineMutation, defineQuery } from './contract';

export interface VoteContent extends Pick<
  Vote,
  'question' | 'description' | 'options' | 'kind' | 'closesAt' | 'onePerApartment'
> {
  /** Null opens the vote at once. */
  opensAt: Instant | null;
}

export const voteContentSchema = Joi.object({
  question: createTextSchema(200),
  description: createTextSchema(4000).allow(''),
  options: Joi.array()
    .items(createTextSchema(120))
    .min(MINIMUM_OPTION_COUNT)
    .max(MAXIMUM_OPTION_COUNT)
    .unique(),
  kind: Joi.valid(...VOTE_KINDS),
  opensAt: instantSchema.allow(null),
  closesAt: instantSchema,
  onePerApartment: Joi.boolean(),
});

export interface StaffVoteInput {
  complexId: string;
  voteId: string;
}

const staffVoteSchema = Joi.object({ complexId: idSchema, voteId: idSchema });

export const saveVoteContract = defineMutation<
  VoteContent & { complexId: string; voteId: string | null },
  { voteId: string }
>('saveVote', voteContentSchema.keys({ complexId: idSchema, voteId: idSchema.allow(null) }));

export const deleteVoteContract = defineMutation<StaffVoteInput>('deleteVote', staffVoteSchema);
export const closeVoteContract = defineMutation<StaffVoteInput>('closeVote', staffVoteSchema);

export interface VoteProgress {
  turnout: Turnout;
  /** Null until the vote closes. */
  results: VoteResults | null;
}

export const getVoteProgressContract = defineQuery<StaffVoteInput, VoteProgress>(
  'getVoteProgress',
  staffVoteSchema,
);

export interface CastBallotInput {
  apartmentId: string;
  voteId: string;
  optionIndex: number;
}

export const castBallotContract = defineMutation<CastBallotInput>(
  'castBallot',
  Joi.object({
    apartmentId: idSchema,
    voteId: idSchema,
    optionIndex: Joi.number()
      .integer()
      .min(0)
      .max(MAXIMUM_OPTION_COUNT - 1),
  }),
);

export interface VoterState {
  /** True also when another resident cast the apartment's one ballot. */
  hasBallot: boolean;
  /** Null unless the caller cast the ballot. */
  ownOptionIndex: number | null;
  /** Null until the caller votes or the vote closes. */
  results: VoteResults | null;
}

export const getVoterStateContract = defineQuery<
  { apartmentId: string; voteId: string },
  VoterState
>('getVoterState', Joi.object({ apartmentId: idSchema, voteId: idSchema }));
