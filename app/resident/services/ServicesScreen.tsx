import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ServicesScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
