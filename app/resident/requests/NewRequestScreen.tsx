import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function NewRequestScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
