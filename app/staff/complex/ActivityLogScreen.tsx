import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActivityFilter, useActivityEntries } from '@/api/complex';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { useFormats } from '@/components/formats';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import type { ActivityEntry } from '@/domain/activity';
import { useComplex } from '@/lib/session';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

const FILTERS: ActivityFilter[] = ['all', 'bill', 'membership', 'reading', 'role'];
const SUBJECT_ICONS: Record<ActivityEntry['subject'], IconName> = {
  bill: 'receipt-text-outline',
  membership: 'home-account',
  reading: 'gauge',
  role: 'account-group-outline',
};

export function ActivityLogScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime, timezone } = useFormats();
  const isTextLarge = useIsTextLarge();
  const [filter, setFilter] = useState<ActivityFilter>('all');
  return (
    <Screen title={t('complex.log.title')} subtitle={useComplex().name}>
      <RecordList
        list={useActivityEntries(filter)}
        header={
          <ChoiceChips
            choices={FILTERS.map((value) => ({
              value,
              label: value === 'all' ? t('common.all') : t(`complex.log.subjects.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        getSectionTitle={(entry) => formatDate(entry.at)}
        renderItem={({ subject, template, params, actorName, at }) => (
          <Card>
            <Row accessible style={styles.entry}>
              {!isTextLarge && <IconTile icon={SUBJECT_ICONS[subject]} />}
              <Column isExpanded gap={spacing.tiny}>
                <Text>{t(template, { replace: { ...params, timezone } })}</Text>
                <Text variant="caption" isSecondary>
                  {`${actorName || t('complex.log.deletedAccount')} · ${formatTime(at)}`}
                </Text>
              </Column>
            </Row>
          </Card>
        )}
        empty={{
          icon: 'history',
          title: t('complex.log.empty'),
          message: t('complex.log.emptyHint'),
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ entry: { alignItems: 'flex-start' } }));
