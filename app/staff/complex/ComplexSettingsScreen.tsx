import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ComplexSettingsScreen(): ReactElement {
  return <Screen title="">{null}</Screen>;
}
