import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ActivityLogScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
