import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function PassesScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
