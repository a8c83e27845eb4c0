import { type ReactElement, useState } from 'react';

import { useFormats } from '@/components/formats';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useComplex, useMembership } from '@/lib/session';

import { ApartmentSheet } from './ApartmentSheet';

/** A screen whose title is the current apartment, and switches it. */
export function ApartmentScreen({
  children,
  ...props
}: Pick<ScreenProps, 'actions' | 'band' | 'children'>): ReactElement {
  const { formatAddress } = useFormats();
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <Screen
      title={formatAddress(useMembership())}
      subtitle={useComplex().name}
      onTitlePress={() => setIsSwitching(true)}
      {...props}
    >
      {children}
      {isSwitching && <ApartmentSheet onClose={() => setIsSwitching(false)} />}
    </Screen>
  );
}
