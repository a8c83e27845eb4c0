import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { Invitation, TeamRole } from '@/domain/invitation';

export const ROLE_ICONS: Record<TeamRole, IconName> = {
  staff: 'badge-account-outline',
  guard: 'shield-account-outline',
  partner: 'storefront-outline',
};

/** `Guard` or `Partner · Spring Water` */
export function describeRole(
  { role, partnerName }: Pick<Invitation, 'role' | 'partnerName'>,
  t: TFunction,
): string {
  return [t(`common.roles.${role}`), partnerName].filter(Boolean).join(' · ');
}
