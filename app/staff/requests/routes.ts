import type { ScreenMap } from '@/app/navigation/types';
import type { RequestDetailParams } from '@/app/shared/requests/RequestDetailView';
import type { Address } from '@/domain/apartment';

import { ApartmentRequestsScreen } from './ApartmentRequestsScreen';
import { FileRequestScreen } from './FileRequestScreen';
import { RequestSearchScreen } from './RequestSearchScreen';
import { StaffRequestDetailScreen } from './StaffRequestDetailScreen';

export type StaffRequestsRoutes = {
  RequestSearch: undefined;
  StaffRequestDetail: RequestDetailParams;
  ApartmentRequests: Address & { apartmentId: string };
  FileRequest: Address & { apartmentId: string };
};

export const staffRequestsScreens: ScreenMap<StaffRequestsRoutes> = {
  RequestSearch: RequestSearchScreen,
  StaffRequestDetail: StaffRequestDetailScreen,
  ApartmentRequests: ApartmentRequestsScreen,
  FileRequest: FileRequestScreen,
};
