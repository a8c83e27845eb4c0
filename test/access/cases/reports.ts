import {
  exportMonthlyReportContract,
  exportVoteResultsContract,
} from '@/domain/operations/reports';
import { VOTES } from '@/domain/vote';
import type { AccessCases } from '@/test/access/types';
import { buildVote } from '@/test/factories/votes';

export const cases: AccessCases = {
  collections: [],
  operations: [
    {
      contract: exportMonthlyReportContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({
        complexId: complex.id,
        report: 'payments',
        period: '2027-01',
      }),
    },
    {
      contract: exportVoteResultsContract,
      callers: ['staff'],
      async createInput({ server, complex }) {
        const vote = await server.database.putRecord(
          VOTES,
          buildVote(complex, { opensAt: 0, closesAt: 1 }),
        );
        return { complexId: complex.id, voteId: vote.id };
      },
    },
  ],
};
