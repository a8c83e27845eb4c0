import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function StaffVotesScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
