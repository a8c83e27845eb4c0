import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { Screen, type ScreenProps } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { isActiveMembership } from '@/domain/membership';
import { useComplex, useMembership, useSession } from '@/lib/session';

/** A screen whose title is the current apartment, and switches it. */
export function ApartmentScreen({
  children,
  ...props
}: Pick<ScreenProps, 'actions' | 'band' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress } = useFormats();
  const { memberships, complexes, changeSelection } = useSession();
  const currentMembership = useMembership();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Screen
      title={formatAddress(currentMembership)}
      subtitle={useComplex().name}
      onTitlePress={() => setIsSwitching(true)}
      {...props}
    >
      {children}
      {isSwitching && (
        <Sheet title={t('accounts.more.apartments')} onClose={() => setIsSwitching(false)}>
          <MenuGroup
            items={memberships.filter(isActiveMembership).map((membership) => ({
              icon: membership.status === 'pending' ? 'clock-outline' : 'home-outline',
              title: formatAddress(membership),
              subtitle:
                membership.status === 'pending'
                  ? t('memberships.statuses.pending')
                  : complexes.find(({ id }) => id === membership.complexId)?.name,
              isSelected: membership.id === currentMembership.id,
              onPress() {
                setIsSwitching(false);
                changeSelection({ apartmentId: membership.apartmentId });
              },
            }))}
          />
          <Button
            variant="tonal"
            icon="plus"
            label={t('memberships.add')}
            onPress={() => {
              setIsSwitching(false);
              navigation.navigate('LinkApartment');
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
