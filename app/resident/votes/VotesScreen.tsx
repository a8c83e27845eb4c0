import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentVotes, useVotedVoteIds } from '@/api/votes';
import { VoteTabs } from '@/app/shared/votes/VoteTabs';
import { Screen } from '@/components/Screen';
import { useComplex } from '@/lib/session';

export function VotesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.votes')} subtitle={useComplex().name}>
      <VoteTabs
        currentVotes={useCurrentVotes('open')}
        votedVoteIds={useVotedVoteIds()}
        emptyHint={t('votes.emptyHint')}
        onOpen={(vote) => navigation.navigate('VoteDetail', { voteId: vote.id, listedVote: vote })}
      />
    </Screen>
  );
}
