import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Guest, PassType } from '@/domain/pass';

export const PASS_TYPE_ICONS: Record<PassType, IconName> = {
  pedestrian: 'walk',
  vehicle: 'car-outline',
};

export function GuestRow({
  guest,
  subtitle,
  trailing,
}: {
  guest: Guest;
  subtitle: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      icon={PASS_TYPE_ICONS[guest.type]}
      title={guest.guestName}
      subtitle={subtitle}
      trailing={trailing}
    />
  );
}
