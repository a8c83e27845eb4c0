import type { ReactElement } from 'react';

import type { RouteProps } from '@/app/navigation/types';
import { ContactCard } from '@/app/shared/requests/ContactCard';
import { RequestDetailView } from '@/app/shared/requests/RequestDetailView';
import { OrderCard, RefundOrderButton } from '@/app/shared/shop/OrderParts';

import { StaffRequestActions } from './StaffRequestCard';

export function StaffRequestDetailScreen({
  route,
}: RouteProps<'StaffRequestDetail'>): ReactElement {
  return (
    <RequestDetailView
      {...route.params}
      party="assignee"
      renderActions={(request) => (
        <>
          {request.orderId && <OrderCard request={request} />}
          <StaffRequestActions request={request} />
          <ContactCard request={request} />
          <RefundOrderButton request={request} />
        </>
      )}
    />
  );
}
