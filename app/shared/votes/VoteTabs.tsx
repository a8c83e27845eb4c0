import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClosedVotes } from '@/api/votes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RecordList } from '@/components/RecordList';
import { TopTabs } from '@/components/TopTabs';
import type { RemoteList } from '@/domain/remoteData';
import type { Vote } from '@/domain/vote';

import { ResultBar } from './VoteResults';
import { VoteHeading } from './VoteSummary';

interface VoteListProps {
  onOpen(vote: Vote): void;
  hasFab?: boolean;
}

interface VoteTabsProps extends VoteListProps {
  currentVotes: RemoteList<Vote>;
  votedVoteIds?: string[];
  emptyHint: string;
}

/** The Active and Closed lists, for residents and for staff. */
export function VoteTabs({
  currentVotes,
  votedVoteIds,
  emptyHint,
  onOpen,
  hasFab,
}: VoteTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TopTabs
      tabs={[
        {
          name: 'ActiveVotes',
          label: t('votes.activeTab'),
          count: currentVotes.data?.length,
          content: (
            <RecordList
              hasFab={hasFab}
              list={currentVotes}
              renderItem={(vote) => (
                <VoteCard vote={vote} hasVoted={votedVoteIds?.includes(vote.id)} onOpen={onOpen} />
              )}
              empty={{ icon: 'vote-outline', title: t('votes.empty'), message: emptyHint }}
            />
          ),
        },
        {
          name: 'ClosedVotes',
          label: t('votes.closedTab'),
          content: <ClosedVoteList onOpen={onOpen} hasFab={hasFab} />,
        },
      ]}
    />
  );
}

function ClosedVoteList({ onOpen, hasFab }: VoteListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      hasFab={hasFab}
      list={useClosedVotes()}
      renderItem={(vote) => <VoteCard vote={vote} onOpen={onOpen} />}
      empty={{
        icon: 'poll',
        title: t('votes.closedEmpty'),
        message: t('votes.closedEmptyHint'),
      }}
    />
  );
}

function VoteCard({
  vote,
  hasVoted,
  onOpen,
}: {
  vote: Vote;
  /** Undefined for staff, for a closed vote and while the resident's ballots load. */
  hasVoted?: boolean;
  onOpen(vote: Vote): void;
}): ReactElement {
  const { t } = useTranslation();
  const { optionCounts = [], ballotCount = 0 } = vote.finalResults ?? {};
  const leadingCount = Math.max(1, ...optionCounts);
  return (
    <Card
      onPress={() => onOpen(vote)}
      actions={
        hasVoted === false && (
          <Button
            label={t('votes.takePart')}
            variant="tonal"
            isCompact
            onPress={() => onOpen(vote)}
          />
        )
      }
    >
      <VoteHeading vote={vote} hasVoted={hasVoted} questionVariant="title" />
      {vote.options
        .filter((_, index) => optionCounts[index] === leadingCount)
        .map((option) => (
          <ResultBar
            key={option}
            label={option}
            count={leadingCount}
            ballotCount={ballotCount}
            isLeading
          />
        ))}
    </Card>
  );
}
