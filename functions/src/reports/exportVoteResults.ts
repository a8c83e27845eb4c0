import { COMPLEXES } from '@/domain/complex';
import { AppError } from '@/domain/errors';
import { exportVoteResultsContract } from '@/domain/operations/reports';
import { getDay } from '@/domain/time';
import { getVotePhase, type Vote, VOTES } from '@/domain/vote';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getRecord } from '@/functions/src/core/records';
import { getTranslate } from '@/functions/src/core/translators';
import { countVoteResults } from '@/functions/src/votes/countVoteResults';

import { createTextColumn, createTimeColumn } from './columns';
import { buildSheet, createWorkbook } from './createWorkbook';

function getShare(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : count / totalCount;
}

/** Counts only: who chose what is not exported. */
export const exportVoteResults = defineOperation(exportVoteResultsContract, {
  access: requireStaff,
  async handle(dependencies, { user }, { complexId, voteId }) {
    const t = getTranslate(user.language);
    const [{ timezone }, vote] = await Promise.all([
      getRecord(dependencies, COMPLEXES, complexId),
      getComplexRecord(dependencies, VOTES, { id: voteId, complexId }),
    ]);
    if (getVotePhase(vote, dependencies.clock.getTime()) !== 'closed')
      throw new AppError('reportVoteNotClosed', `Vote ${voteId} has not closed.`);
    const { optionCounts, ballotCount, eligibleCount } = await countVoteResults(dependencies, vote);
    const options = vote.options.map((label, index) => ({
      label,
      count: optionCounts[index] ?? 0,
    }));

    const resultsSheet = buildSheet<(typeof options)[number]>(
      t('reports.sheets.results'),
      [
        createTextColumn(t('reports.columns.option'), 48, ({ label }) => label),
        {
          header: t('reports.columns.ballots'),
          width: 10,
          format: 'integer',
          getValue: ({ count }) => count,
        },
        {
          header: t('reports.columns.share'),
          width: 10,
          format: 'percent',
          getValue: ({ count }) => getShare(count, ballotCount),
        },
      ],
      options,
    );
    const voteSheet = buildSheet<Vote>(
      t('reports.sheets.vote'),
      [
        createTextColumn(t('reports.columns.question'), 60, ({ question }) => question),
        createTimeColumn(t('reports.columns.opensAt'), timezone, ({ opensAt }) => opensAt),
        createTimeColumn(t('reports.columns.closesAt'), timezone, ({ closesAt }) => closesAt),
        {
          header: t('reports.columns.ballots'),
          width: 10,
          format: 'integer',
          getValue: () => ballotCount,
        },
        {
          header: t(
            vote.onePerApartment
              ? 'reports.columns.eligibleApartments'
              : 'reports.columns.eligibleResidents',
          ),
          width: 10,
          format: 'integer',
          getValue: () => eligibleCount,
        },
        {
          header: t('reports.columns.turnout'),
          width: 10,
          format: 'percent',
          getValue: () => getShare(ballotCount, eligibleCount),
        },
      ],
      [vote],
    );
    return createWorkbook(`${t('reports.sheets.vote')} ${getDay(vote.closesAt, timezone)}`, [
      resultsSheet,
      voteSheet,
    ]);
  },
});
