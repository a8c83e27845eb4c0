import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePasses } from '@/api/passes';
import { PassSummary } from '@/app/shared/passes/PassSummary';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { Fab } from '@/components/Fab';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { PassHeading } from './PassCard';

export function PassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const passes = usePasses();
  const newPass = { label: t('passes.form.title'), onPress: () => navigation.navigate('NewPass') };
  const hasFab = passes.data?.length !== 0;
  return (
    <Screen title={t('passes.title')} subtitle={useResidenceLabel()}>
      <RecordList
        hasFab={hasFab}
        list={passes}
        renderItem={(pass) => (
          <Card
            onPress={() => navigation.navigate('PassDetail', { passId: pass.id, listedPass: pass })}
          >
            <PassHeading pass={pass} now={now} />
            <PassSummary pass={pass} />
          </Card>
        )}
        empty={{
          icon: 'qrcode',
          title: t('passes.empty'),
          message: t('passes.emptyHint'),
          action: newPass,
        }}
      />
      {hasFab && <Fab {...newPass} />}
    </Screen>
  );
}
