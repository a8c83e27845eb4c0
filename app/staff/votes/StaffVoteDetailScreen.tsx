import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseVote, useVote, useVoteProgress } from '@/api/votes';
import type { RouteProps } from '@/app/navigation/types';
import { ResultBars, TurnoutCard } from '@/app/shared/votes/VoteResults';
import { useVotePhase, VoteSummary } from '@/app/shared/votes/VoteSummary';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useComplex } from '@/lib/session';

export function StaffVoteDetailScreen({ route }: RouteProps<'StaffVoteDetail'>): ReactElement {
  const { listedVote } = route.params;
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const vote = useVote(listedVote.id, listedVote).data ?? listedVote;
  const progress = useVoteProgress(vote.id);
  const closeVote = useCloseVote();
  const isOpen = useVotePhase(vote) === 'open';

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('votes.staff.closeTitle'),
      message: t('votes.staff.closeMessage'),
      confirmLabel: t('votes.staff.closeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeVote.mutate(
      { complexId: vote.complexId, voteId: vote.id },
      { onSuccess: () => showToast(t('votes.staff.closed')), onError: showError },
    );
  }

  return (
    <Screen
      title={t(`votes.kinds.${vote.kind}`)}
      subtitle={useComplex().name}
      footer={
        isOpen && (
          <Button
            label={t('votes.staff.close')}
            variant="tonal"
            isLoading={closeVote.isPending}
            onPress={confirmClosing}
          />
        )
      }
    >
      <RemoteContent remote={progress}>
        {({ turnout, results }) => (
          <>
            <VoteSummary vote={vote}>
              {results ? (
                <ResultBars vote={vote} {...results} />
              ) : (
                vote.options.map((option, index) => (
                  <Text key={option} variant="bodyStrong">
                    {index + 1}. {option}
                  </Text>
                ))
              )}
            </VoteSummary>
            <TurnoutCard vote={vote} turnout={turnout} />
            {!results && <Notice tone="info" message={t('votes.staff.resultsHidden')} />}
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}
