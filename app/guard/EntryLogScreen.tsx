import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function EntryLogScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
