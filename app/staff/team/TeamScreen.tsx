import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function TeamScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
