import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Row } from '@/components/Stack';
import type { ImportKind } from '@/domain/import';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const STEPS = ['file', 'columns', 'preview'] as const;

interface StepScreenProps {
  kind: ImportKind;
  step: (typeof STEPS)[number];
  error: unknown;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the three steps before the confirmation. */
export function StepScreen({ kind, step, error, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = STEPS.indexOf(step) + 1;
  return (
    <Screen
      title={t(`imports.titles.${kind}`)}
      subtitle={t('imports.step', {
        position,
        total: STEPS.length,
        name: t(`imports.steps.${step}`),
      })}
      band={
        <Row aria-hidden gap={spacing.small}>
          {STEPS.map((name, index) => (
            <View key={name} style={[styles.segment, index >= position && styles.futureSegment]} />
          ))}
        </Row>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          {footer}
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: palette.onBand },
  futureSegment: { opacity: 0.3 },
}));
