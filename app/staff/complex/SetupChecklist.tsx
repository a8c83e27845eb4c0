import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetupStatus } from '@/api/complex';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { MenuGroup } from '@/components/MenuGroup';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SETUP_STEPS, type SetupStep } from '@/domain/operations/complex';
import { useAccountStorage } from '@/lib/accountStorage';
import { useComplex } from '@/lib/session';
import { useStoredValue } from '@/lib/useStoredValue';

const STEP_ICONS: Record<SetupStep, IconName> = {
  apartments: 'office-building-outline',
  meters: 'gauge',
  team: 'account-group-outline',
  bills: 'receipt-text-outline',
};

/** Shown until every step is done. A complex that needs no meters or team can hide it once it has bills. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const complexId = useComplex().id;
  const status = useSetupStatus().data;
  const [hiddenIds, setHiddenIds] = useStoredValue<string[]>(
    useAccountStorage().values,
    'hiddenChecklists',
  );
  const doneCount = SETUP_STEPS.filter((step) => status?.[step]).length;
  if (
    !status ||
    hiddenIds === undefined ||
    hiddenIds?.includes(complexId) ||
    doneCount === SETUP_STEPS.length
  )
    return null;

  return (
    <Column>
      <Row isSpread isWrapping>
        <Text variant="section">{t('complex.setup.title')}</Text>
        <StatusChip
          tone="info"
          label={t('complex.setup.progress', { doneCount, stepCount: SETUP_STEPS.length })}
        />
      </Row>
      <MenuGroup
        items={SETUP_STEPS.map((step) => ({
          icon: status[step] ? 'check' : STEP_ICONS[step],
          tone: status[step] ? 'success' : undefined,
          title: t(`complex.setup.steps.${step}`),
          subtitle: status[step] ? t('common.done') : t(`complex.setup.hints.${step}`),
          onPress: () => (step === 'team' ? navigate('Team') : navigate('Import', { kind: step })),
        }))}
      />
      {status.bills && (
        <Button
          isCompact
          variant="text"
          label={t('complex.setup.hide')}
          onPress={() => setHiddenIds([...(hiddenIds ?? []), complexId])}
        />
      )}
    </Column>
  );
}
