import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function NewPassScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
