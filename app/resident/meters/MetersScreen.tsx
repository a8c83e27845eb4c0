import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function MetersScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
