import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeters } from '@/api/meters';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { useDialogs } from '@/components/Dialogs';
import { EmptyState } from '@/components/EmptyState';
import { StaleDataNote } from '@/components/RemoteStates';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useMembership } from '@/lib/session';

import { ReadingsForm } from './ReadingsForm';

export function MetersScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useDialogs();
  const { phone } = useComplex();
  const residenceLabel = useResidenceLabel();
  const meters = useMeters(useMembership().apartmentId);

  if (meters.data?.length) {
    // The form has one field a meter, so it restarts when a meter is added or replaced.
    return (
      <ReadingsForm
        key={meters.data.map(({ id }) => id).join()}
        meters={meters.data}
        header={<StaleDataNote remote={meters} />}
      />
    );
  }
  return (
    <Screen title={t('meters.title')} subtitle={residenceLabel}>
      <RemoteContent remote={meters}>
        {() => (
          <EmptyState
            icon="gauge"
            title={t('meters.empty')}
            message={t('meters.emptyHint')}
            action={
              phone
                ? {
                    icon: 'phone',
                    label: t('common.call'),
                    onPress: () => links.callPhone(phone).catch(showError),
                  }
                : undefined
            }
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
