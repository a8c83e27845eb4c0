import type { ReactElement } from 'react';

import type { RouteProps } from '@/app/navigation/types';
import { ContactCard } from '@/app/shared/requests/ContactCard';
import { RequestDetailView } from '@/app/shared/requests/RequestDetailView';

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
          <ContactCard request={request} />
          <StaffRequestActions request={request} />
        </>
      )}
    />
  );
}
