import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function VotesScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
