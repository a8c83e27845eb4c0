import type { ScreenMap } from '@/app/navigation/types';
import type { RequestDetailParams } from '@/app/shared/requests/RequestDetailView';
import type { DraftOfKind } from '@/domain/draft';
import type { Kopecks } from '@/domain/money';

import { EditRequestDraftScreen } from './EditRequestDraftScreen';
import { NewRequestScreen } from './NewRequestScreen';
import { RequestDetailScreen } from './RequestDetailScreen';

export type ResidentRequestsRoutes = {
  NewRequest: undefined;
  EditRequestDraft: { draft: DraftOfKind<'request'> };
  RequestDetail: RequestDetailParams & { checkoutTotal?: Kopecks };
};

export const residentRequestsScreens: ScreenMap<ResidentRequestsRoutes> = {
  NewRequest: NewRequestScreen,
  EditRequestDraft: EditRequestDraftScreen,
  RequestDetail: RequestDetailScreen,
};
