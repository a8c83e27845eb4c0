import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ApartmentsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
