import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useDependencies } from '@/lib/dependencies';

const SECTIONS = [
  { key: 'operator', icon: 'domain' },
  { key: 'data', icon: 'database-outline' },
  { key: 'readers', icon: 'eye-outline' },
  { key: 'processors', icon: 'cloud-outline' },
  { key: 'retention', icon: 'clock-outline' },
  { key: 'rights', icon: 'account-check-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { operator, links } = useDependencies();
  const { showError } = useDialogs();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key}>
            <ListRow icon={icon} title={t(`privacy.${key}.title`)} />
            <Text>{t(`privacy.${key}.body`, { ...operator })}</Text>
            {key === 'operator' && (
              <Button
                isCompact
                variant="tonal"
                icon="email-outline"
                label={t('privacy.sendEmail')}
                onPress={() => links.composeEmail(operator.email).catch(showError)}
              />
            )}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
