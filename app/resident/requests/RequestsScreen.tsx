import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function RequestsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
