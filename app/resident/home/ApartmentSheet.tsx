import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountDue } from '@/api/bills';
import { Button } from '@/components/Button';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { Sheet } from '@/components/Sheet';
import { StatusChip } from '@/components/StatusChip';
import { isActiveMembership } from '@/domain/membership';
import { useMembership, useSession } from '@/lib/session';

/** Switches between the user's apartments. Each shows its amount due, so that no bill is missed. */
export function ApartmentSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress } = useFormats();
  const { memberships, complexes, changeSelection } = useSession();
  const currentMembership = useMembership();

  return (
    <Sheet title={t('accounts.more.apartments')} onClose={onClose}>
      <MenuGroup
        items={memberships.filter(isActiveMembership).map((membership) => ({
          icon: 'home-outline',
          title: formatAddress(membership),
          subtitle: complexes.find(({ id }) => id === membership.complexId)?.name,
          trailing:
            membership.status === 'pending' ? (
              <StatusChip tone="neutral" label={t('memberships.statuses.pending')} />
            ) : (
              <AmountDueChip apartmentId={membership.apartmentId} />
            ),
          isSelected: membership.id === currentMembership.id,
          onPress() {
            onClose();
            changeSelection({ apartmentId: membership.apartmentId });
          },
        }))}
      />
      <Button
        variant="tonal"
        icon="plus"
        label={t('memberships.add')}
        onPress={() => {
          onClose();
          navigation.navigate('LinkApartment');
        }}
      />
    </Sheet>
  );
}

function AmountDueChip({ apartmentId }: { apartmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const amount = useAmountDue(apartmentId);
  return amount ? <StatusChip tone="warning" label={t('home.amountDue', { amount })} /> : null;
}
