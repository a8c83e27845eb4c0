import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { formatContact } from '@/domain/contact';
import type { Request } from '@/domain/request';
import { useDependencies } from '@/lib/dependencies';

/** Who made the request, for its assignee. */
export function ContactCard({
  request: { contactName, contactPhone, address },
}: {
  request: Request;
}): ReactElement {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useDialogs();
  const { formatAddress } = useFormats();
  return (
    <Card
      actions={
        contactPhone && (
          <Button
            isCompact
            variant="tonal"
            icon="phone"
            label={t('common.call')}
            onPress={() => links.callPhone(contactPhone).catch(showError)}
          />
        )
      }
    >
      <ListRow
        icon="account-outline"
        title={contactName}
        subtitle={[formatAddress(address), contactPhone && formatContact(contactPhone)]
          .filter(Boolean)
          .join('\n')}
      />
    </Card>
  );
}
