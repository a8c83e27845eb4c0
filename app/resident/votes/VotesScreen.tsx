import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentVotes, useVotedVoteIds } from '@/api/votes';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { VoteTabs } from '@/app/shared/votes/VoteTabs';
import { Screen } from '@/components/Screen';

export function VotesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.votes')} subtitle={useResidenceLabel()}>
      <VoteTabs
        currentVotes={useCurrentVotes('open')}
        votedVoteIds={useVotedVoteIds()}
        emptyHint={t('votes.emptyHint')}
        onOpen={(vote) => navigation.navigate('VoteDetail', { voteId: vote.id, listedVote: vote })}
      />
    </Screen>
  );
}
