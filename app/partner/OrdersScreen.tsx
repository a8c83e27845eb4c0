import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function OrdersScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
