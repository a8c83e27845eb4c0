import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCastBallot, useVote, useVoterState } from '@/api/votes';
import type { RouteProps } from '@/app/navigation/types';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { ResultBars, TurnoutCard } from '@/app/shared/votes/VoteResults';
import { useVotePhase, VoteSummary } from '@/app/shared/votes/VoteSummary';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { MenuGroup } from '@/components/MenuGroup';
import { ErrorNotice, Notice } from '@/components/Notice';
import { MissingData } from '@/components/RemoteStates';
import { Screen } from '@/components/Screen';
import { RemoteContent, ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { hasReason } from '@/domain/errors';
import type { RemoteData } from '@/domain/remoteData';
import type { Vote } from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useMembership } from '@/lib/session';

export function VoteDetailScreen({ route }: RouteProps<'VoteDetail'>): ReactElement {
  const { t } = useTranslation();
  const residenceLabel = useResidenceLabel();
  const remote = useVote(route.params.voteId, route.params.listedVote);
  return remote.data ? (
    <LoadedVote vote={remote.data} remote={remote} />
  ) : (
    <Screen title={t('votes.kinds.vote')} subtitle={residenceLabel}>
      <ScrollContent>
        <MissingData remote={remote} />
      </ScrollContent>
    </Screen>
  );
}

function LoadedVote({ vote, remote }: { vote: Vote; remote: RemoteData<Vote> }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const { playHaptic } = useDependencies();
  const { apartmentId } = useMembership();
  const voterState = useVoterState(vote.id);
  const castBallot = useCastBallot();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const { hasBallot = false, ownOptionIndex = null } = voterState.data ?? {};
  const results = vote.finalResults ?? voterState.data?.results;
  const isOpen = useVotePhase(vote) === 'open';
  // Offline, the options are shown without the voter's state, and voting reports "No connection".
  const isStateSettled = voterState.data !== undefined || hasReason(voterState.error, 'offline');
  const canVote = isOpen && isStateSettled && !hasBallot;

  async function confirmBallot(optionIndex: number): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('votes.confirmTitle', { option: vote.options[optionIndex] }),
      message: t(vote.onePerApartment ? 'votes.confirmForApartment' : 'votes.confirmForResident'),
      confirmLabel: t('votes.confirm'),
    });
    if (!isConfirmed) return;
    castBallot.mutate(
      { apartmentId, voteId: vote.id, optionIndex },
      { onSuccess: () => playHaptic('success') },
    );
  }

  return (
    <Screen
      title={t(`votes.kinds.${vote.kind}`)}
      subtitle={useResidenceLabel()}
      footer={
        canVote && (
          <>
            <ErrorNotice error={castBallot.error} />
            <Button
              label={t('votes.submit')}
              isDisabled={selectedIndex === null}
              isLoading={castBallot.isPending || (castBallot.isSuccess && !voterState.error)}
              onPress={() => selectedIndex !== null && confirmBallot(selectedIndex)}
            />
          </>
        )
      }
    >
      <RemoteContent
        remote={{
          ...remote,
          refresh: () => Promise.all([remote.refresh(), voterState.refresh()]),
        }}
      >
        {() => (
          <>
            <VoteSummary vote={vote} hasVoted={ownOptionIndex !== null}>
              {results && <ResultBars vote={vote} {...results} ownOptionIndex={ownOptionIndex} />}
            </VoteSummary>
            {results && <TurnoutCard vote={vote} turnout={results} />}
            {canVote && (
              <MenuGroup
                items={vote.options.map((title, index) => ({
                  title,
                  isSelected: index === selectedIndex,
                  onPress: () => setSelectedIndex(index),
                }))}
              />
            )}
            {hasBallot && !results && (
              <Notice
                tone="success"
                title={t('errors.alreadyVoted')}
                message={t('votes.alreadyVotedHint')}
              />
            )}
            {!isOpen && !results && voterState.data && (
              <Notice tone="neutral" message={t('votes.notAccepting')} />
            )}
            {!voterState.data && !canVote && !results && <MissingData remote={voterState} />}
            <Text variant="caption" isSecondary isCentered>
              {t('votes.advisoryNote')}
            </Text>
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}
