import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ExpectedGuestsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
