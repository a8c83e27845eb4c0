import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoteReport } from '@/api/reports';
import { useClosedVotes } from '@/api/votes';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import type { Vote } from '@/domain/vote';
import { useComplex } from '@/lib/session';

import { ReportCard } from './ReportCard';
import { useSpreadsheetSharing } from './useSpreadsheetSharing';

export function VoteReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.votes.title')} subtitle={useComplex().name}>
      <RecordList
        list={useClosedVotes()}
        renderItem={(vote) => <VoteReportCard vote={vote} />}
        empty={{
          icon: 'vote-outline',
          title: t('reports.votes.empty'),
          message: t('reports.votes.emptyHint'),
        }}
      />
    </Screen>
  );
}

function VoteReportCard({ vote }: { vote: Vote }): ReactElement {
  const { formatDate } = useFormats();
  const voteReport = useVoteReport();
  const shareSpreadsheet = useSpreadsheetSharing();
  return (
    <ReportCard
      icon="vote-outline"
      title={vote.question}
      subtitle={formatDate(vote.closesAt)}
      isPreparing={voteReport.isPending}
      onPress={() =>
        shareSpreadsheet(voteReport.mutateAsync({ complexId: vote.complexId, voteId: vote.id }))
      }
    />
  );
}
