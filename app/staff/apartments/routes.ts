import type { ApartmentMatch } from '@/api/apartments';
import type { ScreenMap } from '@/app/navigation/types';

import { ApartmentFormScreen } from './ApartmentFormScreen';
import { ApartmentSearchScreen } from './ApartmentSearchScreen';
import { StaffApartmentScreen } from './StaffApartmentScreen';

export type StaffApartmentsRoutes = {
  ApartmentSearch: undefined;
  StaffApartment: { apartment: ApartmentMatch };
  ApartmentForm: { apartment: ApartmentMatch | null };
};

export const staffApartmentsScreens: ScreenMap<StaffApartmentsRoutes> = {
  ApartmentSearch: ApartmentSearchScreen,
  StaffApartment: StaffApartmentScreen,
  ApartmentForm: ApartmentFormScreen,
};
