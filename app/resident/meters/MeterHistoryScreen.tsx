import type { ReactElement } from 'react';

import type { RouteProps } from '@/app/navigation/types';
import { MeterHistoryView } from '@/app/shared/meters/MeterHistoryView';
import { MeterLoader } from '@/app/shared/meters/MeterLoader';

export function MeterHistoryScreen({ route }: RouteProps<'MeterHistory'>): ReactElement {
  return (
    <MeterLoader {...route.params}>{(meter) => <MeterHistoryView meter={meter} />}</MeterLoader>
  );
}
