import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentVotes } from '@/api/votes';
import { VoteTabs } from '@/app/shared/votes/VoteTabs';
import { Fab } from '@/components/Fab';
import { Screen } from '@/components/Screen';
import { getVotePhase, type Vote } from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

export function StaffVotesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();

  function openVote(vote: Vote): void {
    if (getVotePhase(vote, clock.getTime()) === 'scheduled')
      navigation.navigate('VoteForm', { vote });
    else navigation.navigate('StaffVoteDetail', { listedVote: vote });
  }

  return (
    <Screen title={t('home.manage.votes')} subtitle={useComplex().name}>
      <VoteTabs
        hasFab
        currentVotes={useCurrentVotes('open', 'scheduled')}
        emptyHint={t('votes.staff.emptyHint')}
        onOpen={openVote}
      />
      <Fab
        label={t('votes.form.createTitle')}
        onPress={() => navigation.navigate('VoteForm', { vote: null })}
      />
    </Screen>
  );
}
