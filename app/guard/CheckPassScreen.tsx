import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function CheckPassScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
