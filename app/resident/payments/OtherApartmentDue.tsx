import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountDue } from '@/api/bills';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import type { Membership } from '@/domain/membership';
import { useSession } from '@/lib/session';

/** Switches to another of the user's apartments. Draws nothing unless it has an amount due. */
export function OtherApartmentDue({ membership }: { membership: Membership }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const { changeSelection } = useSession();
  const { apartmentId } = membership;
  const amount = useAmountDue(apartmentId);
  if (!amount) return null;
  return (
    <MenuGroup
      items={[
        {
          icon: 'home-switch-outline',
          tone: 'warning',
          title: formatAddress(membership),
          subtitle: t('payments.otherApartmentDue', { amount }),
          onPress: () => changeSelection({ apartmentId }),
        },
      ]}
    />
  );
}
