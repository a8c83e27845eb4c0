import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartners, useSetPartnerActive } from '@/api/partners';
import { PartnerLogo } from '@/app/shared/shop/Pictures';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { Fab } from '@/components/Fab';
import { SwitchRow } from '@/components/form/SwitchField';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import type { Partner } from '@/domain/partner';
import { useComplex } from '@/lib/session';

export function StaffPartnersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.manage.partners')} subtitle={useComplex().name}>
      <RecordList
        hasFab
        list={usePartners('all')}
        renderItem={(partner) => <PartnerCard partner={partner} />}
        empty={{
          icon: 'storefront-outline',
          title: t('shop.partners.empty'),
          message: t('shop.partners.staffEmptyHint'),
        }}
      />
      <Fab
        label={t('shop.partners.createTitle')}
        onPress={() => navigation.navigate('PartnerForm', { partner: null })}
      />
    </Screen>
  );
}

function PartnerCard({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError } = useDialogs();
  const setActive = useSetPartnerActive();
  const { id: partnerId, complexId, name } = partner;

  async function changeActive(active: boolean): Promise<void> {
    const isConfirmed =
      active ||
      (await askConfirmation({
        title: t('shop.partners.switchOffTitle', { name }),
        message: t('shop.partners.switchOffMessage'),
        confirmLabel: t('shop.partners.switchOff'),
        isDestructive: true,
      }));
    if (isConfirmed) setActive.mutate({ complexId, partnerId, active }, { onError: showError });
  }

  return (
    <Card
      onPress={() => navigation.navigate('PartnerForm', { partner })}
      actions={
        <SwitchRow
          label={t('shop.partners.active')}
          value={partner.active}
          onChange={changeActive}
        />
      }
    >
      <Row>
        <Column isExpanded>
          <ListRow
            leading={<PartnerLogo partner={partner} />}
            title={name}
            subtitle={partner.description}
          />
        </Column>
        <Icon name="pencil-outline" />
      </Row>
    </Card>
  );
}
