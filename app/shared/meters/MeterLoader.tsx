import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeter } from '@/api/meters';
import { MissingData } from '@/components/RemoteStates';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { Meter } from '@/domain/meter';

export interface MeterParams {
  meterId: string;
  listedMeter?: Meter;
}

/** Shows the loading and error states of a screen that needs one meter. */
export function MeterLoader({
  meterId,
  listedMeter,
  children,
}: MeterParams & { children(meter: Meter): ReactElement }): ReactElement {
  const { t } = useTranslation();
  const meter = useMeter(meterId, listedMeter);
  if (meter.data) return children(meter.data);
  return (
    <Screen title={t('meters.title')}>
      <ScrollContent>
        <MissingData remote={meter} />
      </ScrollContent>
    </Screen>
  );
}
