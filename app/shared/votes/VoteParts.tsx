import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text, type TextProps } from '@/components/Text';
import { countDaysBetween, getDay } from '@/domain/time';
import {
  getPercentage,
  getVotePhase,
  type Turnout,
  type Vote,
  type VotePhase,
} from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useCurrentTime } from '@/lib/useCurrentTime';
import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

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
  const { formatDateTime, formatDay, formatTime, timezone } = useFormats();
  const phase = useVotePhase(vote);
  const closingDay = getDay(vote.closesAt, timezone);
  const remainingDayCount = countDaysBetween(getDay(useCurrentTime(), timezone), closingDay);
  const deadlines: Record<VotePhase, string> = {
    scheduled: formatDateTime(vote.opensAt),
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

interface ResultBarProps {
  label: string;
  count: number;
  ballotCount: number;
  isLeading: boolean;
  isOwnChoice?: boolean;
}

export function ResultBar({
  label,
  count,
  ballotCount,
  isLeading,
  isOwnChoice,
}: ResultBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const percentage = getPercentage(count, ballotCount);
  const ballots = t('votes.ballots', { count });
  const description = [label, `${percentage}%`, ballots, isOwnChoice && t('votes.yourChoice')];
  return (
    <Column accessible aria-label={description.filter(Boolean).join(', ')} gap={6}>
      <Row gap={spacing.small}>
        <Row isExpanded gap={spacing.tiny}>
          <Text variant="bodyStrong">{label}</Text>
          {isOwnChoice && <Icon name="check-circle" size={18} color={palette.primary} />}
        </Row>
        <Text variant="caption" isSecondary>
          {count}
        </Text>
        <Text variant="bodyStrong">{percentage}%</Text>
      </Row>
      <PercentageBar percentage={percentage} isMuted={!isLeading} />
    </Column>
  );
}

export function ResultBars({
  vote,
  optionCounts,
  ballotCount,
  ownOptionIndex,
}: {
  vote: Vote;
  optionCounts: number[];
  ballotCount: number;
  ownOptionIndex?: number | null;
}): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn} style={styles.results}>
      {optionCounts.map((count, index) => (
        <ResultBar
          key={index}
          label={vote.options[index] ?? ''}
          count={count}
          ballotCount={ballotCount}
          isLeading={count === Math.max(...optionCounts)}
          isOwnChoice={index === ownOptionIndex}
        />
      ))}
    </Animated.View>
  );
}

export function TurnoutCard({ vote, turnout }: { vote: Vote; turnout: Turnout }): ReactElement {
  const { t } = useTranslation();
  const { ballotCount, eligibleCount } = turnout;
  const percentage = getPercentage(ballotCount, eligibleCount);
  return (
    <Card>
      <ListRow
        icon={vote.onePerApartment ? 'home-group' : 'account-group-outline'}
        title={t(vote.onePerApartment ? 'votes.apartmentTurnout' : 'votes.residentTurnout', {
          ballotCount,
          count: eligibleCount,
        })}
        subtitle={t('votes.turnout', { percentage })}
      />
      <PercentageBar percentage={percentage} />
    </Card>
  );
}

function PercentageBar({
  percentage,
  isMuted,
}: {
  percentage: number;
  isMuted?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, isMuted && styles.muted, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  results: {
    gap: spacing.page,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    paddingTop: spacing.gap,
  },
  track: { height: 10, borderRadius: radius.round, backgroundColor: palette.tones.neutral.fill },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: palette.primary },
  muted: { opacity: 0.45 },
}));
