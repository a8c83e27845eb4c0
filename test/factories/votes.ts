import { TEST_START_TIME } from '@/dev/services/environment';
import type { Complex } from '@/domain/complex';
import { DAY_MS } from '@/domain/time';
import { type Ballot, getBallotId, type Vote } from '@/domain/vote';

import { createRandomId } from './core';

/** An open vote with one ballot per apartment, unless `fields` say otherwise. */
export function buildVote(complex: Complex, fields: Partial<Vote> = {}): Vote {
  return {
    id: createRandomId(),
    complexId: complex.id,
    question: 'Should we put a barrier at the north entrance?',
    description: '',
    options: ['Yes', 'No', 'No preference'],
    kind: 'vote',
    opensAt: TEST_START_TIME - DAY_MS,
    closesAt: TEST_START_TIME + 6 * DAY_MS,
    onePerApartment: true,
    finalResults: null,
    nextActionAt: null,
    ...fields,
  };
}

export function buildBallot(
  vote: Vote,
  voter: Pick<Ballot, 'userId' | 'apartmentId'>,
  optionIndex = 0,
): Ballot {
  return {
    ...voter,
    id: getBallotId(vote, voter),
    voteId: vote.id,
    complexId: vote.complexId,
    optionIndex,
    voteClosesAt: vote.closesAt,
    at: vote.opensAt,
  };
}
