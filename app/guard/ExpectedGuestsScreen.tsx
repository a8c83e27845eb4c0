import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpectedGuests, usePassChecker } from '@/api/gate';
import { GuestRow } from '@/app/shared/passes/GuestRow';
import { PassStatusChip, PassSummary } from '@/app/shared/passes/PassSummary';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { getPassStatus } from '@/domain/pass';
import { getVerdict } from '@/domain/passRules';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { VerdictView } from './VerdictView';

export function ExpectedGuestsScreen(): ReactElement {
  const { t } = useTranslation();
  const checker = usePassChecker();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  function closeVerdict(): void {
    checker.finishCheck();
    setText('');
  }

  return (
    <Screen
      title={t('passes.expected.title')}
      subtitle={useComplex().name}
      band={
        !checker.isActive && (
          <SearchField label={t('passes.expected.search')} value={text} onChange={setText} />
        )
      }
      footer={
        (checker.result ?? checker.error) && (
          <Button label={t('common.done')} onPress={closeVerdict} />
        )
      }
    >
      {checker.isActive ? (
        <VerdictView checker={checker} />
      ) : (
        isFocused && <GuestList searchText={searchText} onAdmit={checker.startCheck} />
      )}
    </Screen>
  );
}

/** The list is not live. It is mounted, and so refreshed, each time that the guard returns to it. */
function GuestList({
  searchText,
  onAdmit,
}: {
  searchText: string;
  onAdmit(code: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const now = useCurrentTime();
  return (
    <RecordList
      list={useExpectedGuests(searchText)}
      renderItem={(pass) => (
        <Card>
          <GuestRow
            guest={pass}
            subtitle={formatAddress(pass.address)}
            trailing={
              getPassStatus(pass, now) !== 'active' && (
                <PassStatusChip status={getPassStatus(pass, now)} />
              )
            }
          />
          <PassSummary pass={pass} />
          {getVerdict(pass, now) === 'valid' && (
            <Button
              isCompact
              label={t('passes.expected.admit')}
              onPress={() => onAdmit(pass.code)}
            />
          )}
        </Card>
      )}
      empty={
        searchText
          ? {
              icon: 'magnify',
              title: t('common.nothingFound'),
              message: t('common.nothingFoundHint'),
            }
          : {
              icon: 'account-clock-outline',
              title: t('passes.expected.empty'),
              message: t('passes.expected.emptyHint'),
            }
      }
    />
  );
}
