import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffPaymentsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
