import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useMotion } from '@/components/motion';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getPercentage, type Turnout, type Vote } from '@/domain/vote';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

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
  const details = isOwnChoice ? `${ballots}, ${t('votes.yourChoice')}` : ballots;
  return (
    <Column accessible aria-label={`${label}, ${percentage}%, ${details}`} gap={spacing.tiny}>
      <Row isSpread isWrapping gap={spacing.tiny}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="bodyStrong">{percentage}%</Text>
      </Row>
      <PercentageBar percentage={percentage} isMuted={!isLeading} />
      <Row gap={spacing.tiny}>
        {isOwnChoice && <Icon name="check-circle" size={16} color={palette.primary} />}
        <Text variant="caption" isSecondary>
          {details}
        </Text>
      </Row>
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
    <Animated.View entering={useMotion().fadeIn} style={styles.results}>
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
    gap: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    paddingTop: spacing.gap,
  },
  track: { height: 10, borderRadius: radius.round, backgroundColor: palette.tones.neutral.fill },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: palette.primary },
  muted: { opacity: 0.45 },
}));
