import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { usePalette } from '@/styles/theme';

interface ReportCardProps extends ListRowProps {
  isPreparing: boolean;
  onPress(): void;
}

/** A file that a tap prepares. A second tap is ignored until it is ready. */
export function ReportCard({
  isPreparing,
  onPress,
  subtitle,
  ...row
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <Card onPress={() => !isPreparing && onPress()}>
      <Row>
        <Column isExpanded>
          <ListRow {...row} subtitle={isPreparing ? t('reports.preparing') : subtitle} />
        </Column>
        {isPreparing ? (
          <ActivityIndicator color={primary} />
        ) : (
          <Icon name="tray-arrow-down" color={primary} />
        )}
      </Row>
    </Card>
  );
}
