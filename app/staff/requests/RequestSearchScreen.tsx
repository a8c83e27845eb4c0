import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function RequestSearchScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
