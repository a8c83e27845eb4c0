import type { ReactElement } from 'react';

import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette().tones[tone];
  return (
    <Row gap={spacing.tiny} style={[styles.chip, { backgroundColor: colors.fill }]}>
      {icon && <Icon name={icon} size={14} color={colors.text} />}
      <Text variant="chip" color={colors.text}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radius.card,
  },
}));
