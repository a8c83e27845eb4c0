import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffMetersScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
