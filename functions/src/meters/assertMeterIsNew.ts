import { AppError } from '@/domain/errors';
import { getMeterKey, type Meter } from '@/domain/meter';

/** `otherMeters` are entries of ACTIVE_METERS_BY_APARTMENT. */
export function assertMeterIsNew(
  meter: Pick<Meter, 'apartmentId' | 'kind' | 'serial'>,
  otherMeters: { meterKey: string }[],
): void {
  if (otherMeters.some(({ meterKey }) => meterKey === getMeterKey(meter))) {
    throw new AppError(
      'meterExists',
      `Apartment ${meter.apartmentId} has a ${meter.kind} meter with this serial.`,
    );
  }
}
