import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text, type TextProps } from '@/components/Text';
import { countDaysBetween, getDay } from '@/domain/time';
import { getVotePhase, type Vote, type VotePhase } from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useCurrentTime } from '@/lib/useCurrentTime';
import type { Tone } from '@/styles/palette';

const PHASE_TONES: Record<VotePhase, Tone> = {
  scheduled: 'warning',
  open: 'info',
  closed: 'neutral',
};

/** The phase at the time of this render. The component also renders again as time passes. */
export function useVotePhase(vote: Vote): VotePhase {
  const { clock } = useDependencies();
  return getVotePhase(vote, Math.max(useCurrentTime(), clock.getTime()));
}

interface VoteHeadingProps {
  vote: Vote;
  hasVoted?: boolean;
  questionVariant: TextProps['variant'];
}

/** The status chip, the deadline, the question and the kind. */
export function VoteHeading({ vote, hasVoted, questionVariant }: VoteHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatInlineDateTime, formatTime, timezone } = useFormats();
  const phase = useVotePhase(vote);
  const closingDay = getDay(vote.closesAt, timezone);
  const remainingDayCount = countDaysBetween(getDay(useCurrentTime(), timezone), closingDay);
  const deadlines: Record<VotePhase, string> = {
    scheduled: t('votes.opensOn', { time: formatInlineDateTime(vote.opensAt) }),
    open:
      remainingDayCount > 0
        ? t('votes.closesInDays', { count: remainingDayCount })
        : t('votes.closesToday', { time: formatTime(vote.closesAt) }),
    closed: formatDay(closingDay),
  };
  return (
    <>
      <Row isSpread isWrapping>
        {hasVoted ? (
          <StatusChip tone="success" label={t('votes.youVoted')} />
        ) : (
          <StatusChip tone={PHASE_TONES[phase]} label={t(`votes.phases.${phase}`)} />
        )}
        <Text variant="caption" isSecondary>
          {deadlines[phase]}
        </Text>
      </Row>
      <Text variant={questionVariant}>{vote.question}</Text>
      <Text variant="caption" isSecondary>
        {t(`votes.kinds.${vote.kind}`)} ·{' '}
        {t(vote.onePerApartment ? 'votes.onePerApartment' : 'votes.onePerResident')}
      </Text>
    </>
  );
}

/** The card at the top of a vote's screen. */
export function VoteSummary({
  vote,
  hasVoted,
  children,
}: {
  vote: Vote;
  hasVoted?: boolean;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      <VoteHeading vote={vote} hasVoted={hasVoted} questionVariant="section" />
      {vote.description ? <Text selectable>{vote.description}</Text> : null}
      {children}
    </Card>
  );
}
