import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffPaidServicesScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
