import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupChecklist } from '@/app/staff/complex/SetupChecklist';
import { Card } from '@/components/Card';
import { IconGrid, type IconGridItem } from '@/components/IconGrid';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useComplex } from '@/lib/session';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sections: { title: string; items: IconGridItem[] }[] = [
    {
      title: t('home.manage.residents'),
      items: [
        {
          icon: 'newspaper-variant-outline',
          label: t('home.manage.news'),
          onPress: () => navigate('StaffPosts'),
        },
        { icon: 'gauge', label: t('home.manage.meters'), onPress: () => navigate('StaffMeters') },
        {
          icon: 'vote-outline',
          label: t('home.manage.votes'),
          onPress: () => navigate('StaffVotes'),
        },
        {
          icon: 'toolbox-outline',
          label: t('home.manage.paidServices'),
          onPress: () => navigate('StaffPaidServices'),
        },
        {
          icon: 'storefront-outline',
          label: t('home.manage.partners'),
          onPress: () => navigate('StaffPartners'),
        },
        {
          icon: 'qrcode-scan',
          label: t('home.manage.checkPass'),
          onPress: () => navigate('StaffCheckPass'),
        },
      ],
    },
    {
      title: t('home.manage.money'),
      items: [
        {
          icon: 'receipt-text-outline',
          label: t('home.manage.bills'),
          onPress: () => navigate('StaffBills'),
        },
        {
          icon: 'credit-card-outline',
          label: t('home.manage.payments'),
          onPress: () => navigate('StaffPayments'),
        },
        {
          icon: 'file-table-outline',
          label: t('home.manage.exports'),
          onPress: () => navigate('Reports'),
        },
      ],
    },
    {
      title: t('home.manage.complex'),
      items: [
        {
          icon: 'account-group-outline',
          label: t('home.manage.team'),
          onPress: () => navigate('Team'),
        },
        {
          icon: 'history',
          label: t('home.manage.activity'),
          onPress: () => navigate('ActivityLog'),
        },
        {
          icon: 'cog-outline',
          label: t('home.manage.settings'),
          onPress: () => navigate('ComplexSettings'),
        },
      ],
    },
  ];
  return (
    <Screen title={t('common.tabs.manage')} subtitle={useComplex().name}>
      <ScrollContent>
        <SetupChecklist />
        {sections.map(({ title, items }) => (
          <Card key={title}>
            <Text variant="section">{title}</Text>
            <IconGrid items={items} columnCount={3} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
