import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { Notice } from '@/components/Notice';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

/** Offers the emergency phone, or else the office's. Draws nothing when the complex has neither. */
export function EmergencyAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useDialogs();
  const complex = useComplex();
  const phone = complex.emergencyPhone ?? complex.phone;
  if (!phone) return null;
  return (
    <Notice tone="warning" message={t('requests.form.emergencyAdvice')}>
      <Button
        isCompact
        icon="phone"
        label={t('requests.form.callEmergency')}
        onPress={() => links.callPhone(phone).catch(showError)}
      />
    </Notice>
  );
}
