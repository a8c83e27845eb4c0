import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApartmentMatch } from '@/api/apartments';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { ApartmentMatches, ApartmentSearchField } from './ApartmentSearch';

interface ApartmentPickerProps {
  onSelect(apartment: ApartmentMatch): void;
  onClose(): void;
}

/** A sheet that is open while it is mounted. It calls `onClose` after `onSelect` too. */
export function ApartmentPicker({ onSelect, onClose }: ApartmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title={t('apartments.search.pick')} onClose={onClose}>
      <ApartmentSearchField onSearch={setSearchText} />
      {searchText ? (
        <ApartmentMatches
          searchText={searchText}
          onSelect={(apartment) => {
            onSelect(apartment);
            onClose();
          }}
        />
      ) : (
        <Text isSecondary>{t('apartments.search.hint')}</Text>
      )}
    </Sheet>
  );
}
