import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpectedGuests } from '@/api/gate';
import { DebouncedSearchField } from '@/app/shared/DebouncedSearchField';
import { GuestRow } from '@/app/shared/passes/GuestRow';
import { PassSummary } from '@/app/shared/passes/PassSummary';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { type ExpectedGuest, getVerdict, type Verdict } from '@/domain/passRules';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { useScreenChecker } from './useScreenChecker';
import { VERDICT_APPEARANCES, VerdictView } from './VerdictView';

export function ExpectedGuestsScreen(): ReactElement {
  const { t } = useTranslation();
  const checker = useScreenChecker();
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');

  function admitGuest(code: string): void {
    checker.startCheck(code);
    setSearchText('');
  }

  return (
    <Screen
      title={t('passes.expected.title')}
      subtitle={useComplex().name}
      band={
        !checker.isActive && (
          <DebouncedSearchField label={t('passes.expected.search')} onSearch={setSearchText} />
        )
      }
      footer={
        (checker.result ?? checker.error) && (
          <Button label={t('common.done')} onPress={checker.finishCheck} />
        )
      }
    >
      {checker.isActive ? (
        <VerdictView checker={checker} />
      ) : (
        isFocused && <GuestList searchText={searchText} onAdmit={admitGuest} />
      )}
    </Screen>
  );
}

/** It polls while it is mounted, so it is mounted only while its tab is in front. */
function GuestList({
  searchText,
  onAdmit,
}: {
  searchText: string;
  onAdmit(code: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <RecordList
      list={useExpectedGuests(searchText)}
      renderItem={(pass) => (
        <GuestCard pass={pass} verdict={getVerdict(pass, now)} onAdmit={() => onAdmit(pass.code)} />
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

interface GuestCardProps {
  pass: ExpectedGuest;
  verdict: Verdict;
  onAdmit(): void;
}

/** A guest who cannot be let in has the reason in place of the button. */
function GuestCard({ pass, verdict, onAdmit }: GuestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  return (
    <Card>
      <GuestRow guest={pass} subtitle={formatAddress(pass.address)} />
      <PassSummary pass={pass} />
      {verdict === 'valid' ? (
        <Button isCompact label={t('passes.expected.admit')} onPress={onAdmit} />
      ) : (
        <Row>
          <StatusChip
            {...VERDICT_APPEARANCES[verdict]}
            label={t(`passes.check.verdicts.${verdict}`)}
          />
        </Row>
      )}
    </Card>
  );
}
