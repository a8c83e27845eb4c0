import type { ScreenMap } from '@/app/navigation/types';
import type { MeterParams } from '@/app/shared/meters/MeterLoader';
import type { Address } from '@/domain/apartment';
import type { Meter } from '@/domain/meter';
import type { Reading } from '@/domain/reading';

import { AddMeterScreen } from './AddMeterScreen';
import { ApartmentMetersScreen } from './ApartmentMetersScreen';
import { ReplaceMeterScreen } from './ReplaceMeterScreen';
import { StaffMeterScreen } from './StaffMeterScreen';
import { StaffMetersScreen } from './StaffMetersScreen';
import { StaffReadingScreen } from './StaffReadingScreen';

export type StaffMetersRoutes = {
  StaffMeters: undefined;
  ApartmentMeters: Address & { apartmentId: string };
  AddMeter: Address & { apartmentId: string };
  StaffMeter: MeterParams;
  /** Adjusts `reading`. With null, it enters the current month's reading. */
  StaffReading: MeterParams & { reading: Reading | null };
  ReplaceMeter: { meter: Meter };
};

export const staffMetersScreens: ScreenMap<StaffMetersRoutes> = {
  StaffMeters: StaffMetersScreen,
  ApartmentMeters: ApartmentMetersScreen,
  AddMeter: AddMeterScreen,
  StaffMeter: StaffMeterScreen,
  StaffReading: StaffReadingScreen,
  ReplaceMeter: ReplaceMeterScreen,
};
