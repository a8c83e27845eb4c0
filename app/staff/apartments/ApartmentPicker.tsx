import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApartmentMatch } from '@/api/apartments';
import { Sheet } from '@/components/Sheet';

import { ApartmentSearch } from './ApartmentSearch';

interface ApartmentPickerProps {
  onSelect(apartment: ApartmentMatch): void;
  onClose(): void;
}

/** A sheet that is open while it is mounted. It calls `onClose` after `onSelect` too. */
export function ApartmentPicker({ onSelect, onClose }: ApartmentPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('apartments.search.pick')} onClose={onClose}>
      <ApartmentSearch
        onSelect={(apartment) => {
          onSelect(apartment);
          onClose();
        }}
      />
    </Sheet>
  );
}
