import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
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
  const { operator } = useDependencies();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key}>
            <ListRow icon={icon} title={t(`privacy.${key}.title`)} />
            <Text selectable>{t(`privacy.${key}.body`, { ...operator })}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
