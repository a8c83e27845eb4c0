import type { ReactElement } from 'react';

import type { RouteProps } from '@/app/navigation/types';
import { ContactCard } from '@/app/shared/requests/ContactCard';
import { RequestDetailView } from '@/app/shared/requests/RequestDetailView';
import { OrderCard, RefundOrderButton } from '@/app/shared/shop/OrderParts';

import { OrderActions } from './OrderActions';

export function PartnerOrderScreen({ route }: RouteProps<'PartnerOrder'>): ReactElement {
  const { requestId, listedOrder } = route.params;
  return (
    <RequestDetailView
      requestId={requestId}
      party="assignee"
      renderActions={(request) => (
        <>
          <OrderCard request={request} listedOrder={listedOrder} />
          <ContactCard request={request} />
          <OrderActions order={request} />
          <RefundOrderButton request={request} />
        </>
      )}
    />
  );
}
