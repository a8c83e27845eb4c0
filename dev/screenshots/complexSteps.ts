import { LONG_VALUES } from '@/dev/seed/features/otherComplexes';

import type { Driver } from './types';

/** For the staff and guard logins. It ends on the first tab of that complex. */
export async function switchComplex(
  { t, tapControl, waitForText }: Driver,
  complexName: string,
): Promise<void> {
  await tapControl(t('common.tabs.more'));
  await tapControl(complexName);
  await waitForText(complexName);
}

/** For the neighbour's login, from Home. */
export async function switchToCommercialUnit({
  t,
  tapControl,
  waitForText,
}: Driver): Promise<void> {
  await tapControl(t('common.apartmentAddress', { building: '3', number: '24' }));
  await tapControl(LONG_VALUES.commercialUnit);
  await waitForText(LONG_VALUES.complexName);
}
