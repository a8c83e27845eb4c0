import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function PaymentsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
