import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffPartnersScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
