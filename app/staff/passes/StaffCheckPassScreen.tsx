import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffCheckPassScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
