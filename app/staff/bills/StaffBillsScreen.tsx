import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffBillsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
