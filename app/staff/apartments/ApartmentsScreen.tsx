import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApartmentGrid, useBuildings, useMonthSummary } from '@/api/apartmentGrid';
import { PeriodSheet } from '@/app/staff/bills/PeriodPicker';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import { ChoiceChips } from '@/components/ChoiceChips';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { SummaryTiles } from '@/components/SummaryTiles';
import { Text } from '@/components/Text';
import type { Period } from '@/domain/time';
import { useComplex } from '@/lib/session';

import { ApartmentGrid } from './ApartmentGrid';

export function ApartmentsScreen(): ReactElement {
  const complexId = useComplex().id;
  // The key drops the chosen building when staff switch to another complex.
  return <ComplexApartments key={complexId} complexId={complexId} />;
}

function ComplexApartments({ complexId }: { complexId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney, formatPeriod } = useFormats();
  const currentPeriod = useCurrentPeriod();
  const [period, setPeriod] = useState<Period | null>(null);
  const [building, setBuilding] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'period' | 'add' | null>(null);
  const summary = useMonthSummary({ complexId, period });
  const buildings = useBuildings(complexId);
  const grid = useApartmentGrid({ complexId, period, building });

  const shownPeriod = period ?? summary.data?.period;
  const { collected = 0, outstanding = 0 } = summary.data ?? {};
  const billed = collected + outstanding;
  const percentage = billed > 0 ? Math.floor((100 * collected) / billed) : 0;
  const openImport = (): void => navigate('Import', { kind: 'apartments' });

  return (
    <Screen
      title={t('common.tabs.apartments')}
      subtitle={shownPeriod ? formatPeriod(shownPeriod) : ' '}
      onTitlePress={() => setOpenSheet('period')}
      actions={[
        { icon: 'plus', label: t('apartments.add'), onPress: () => setOpenSheet('add') },
        { icon: 'magnify', label: t('common.search'), onPress: () => navigate('ApartmentSearch') },
      ]}
      band={
        <SummaryTiles
          tiles={[
            { value: summary.data && `${percentage}%`, label: t('apartments.collected') },
            { value: summary.data && formatMoney(outstanding), label: t('apartments.outstanding') },
          ]}
        />
      }
    >
      <RecordList
        list={{
          ...grid,
          refresh: () => Promise.all([grid.refresh(), summary.refresh(), buildings.refresh()]),
        }}
        header={
          buildings.data?.[0] ? (
            <>
              {billed > 0 && (
                <Text variant="caption" isSecondary>
                  {t('apartments.collectedSum', { collected, billed })}
                </Text>
              )}
              <ChoiceChips
                choices={buildings.data.map((name) => ({
                  value: name,
                  label: t('common.building', { building: name }),
                }))}
                value={building ?? buildings.data[0]}
                onChange={(name) => setBuilding(name === buildings.data?.[0] ? null : name)}
              />
            </>
          ) : null
        }
        renderItem={({ tiles }) => (
          <ApartmentGrid
            tiles={tiles}
            onSelect={(apartment) => navigate('StaffApartment', { apartment })}
          />
        )}
        empty={{
          icon: 'office-building-outline',
          title: t('apartments.empty'),
          message: t('apartments.emptyHint'),
          action: { label: t('apartments.import'), onPress: openImport },
        }}
      />
      {openSheet === 'period' && (
        <PeriodSheet
          value={shownPeriod ?? currentPeriod}
          onChange={setPeriod}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'add' && (
        <Sheet title={t('apartments.add')} onClose={() => setOpenSheet(null)}>
          <MenuGroup
            items={[
              {
                icon: 'tray-arrow-up',
                title: t('apartments.import'),
                onPress() {
                  setOpenSheet(null);
                  openImport();
                },
              },
              {
                icon: 'door',
                title: t('apartments.addOne'),
                onPress() {
                  setOpenSheet(null);
                  navigate('ApartmentForm', { apartment: null });
                },
              },
            ]}
          />
        </Sheet>
      )}
    </Screen>
  );
}
