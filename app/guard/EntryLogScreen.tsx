import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntryLog } from '@/api/gate';
import { GuestRow } from '@/app/shared/passes/GuestRow';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatPlate } from '@/domain/plate';
import { useComplex } from '@/lib/session';

export function EntryLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatDate, formatTime } = useFormats();
  return (
    <Screen title={t('passes.log.title')} subtitle={useComplex().name}>
      <RecordList
        list={useEntryLog()}
        getSectionTitle={({ at }) => formatDate(at)}
        renderItem={(entry) => (
          <Card>
            <GuestRow
              guest={entry}
              subtitle={[entry.plate && formatPlate(entry.plate), formatAddress(entry.address)]
                .filter(Boolean)
                .join('\n')}
              trailing={<Text variant="bodyStrong">{formatTime(entry.at)}</Text>}
            />
          </Card>
        )}
        empty={{
          icon: 'history',
          title: t('passes.log.empty'),
          message: t('passes.log.emptyHint'),
        }}
      />
    </Screen>
  );
}
