import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePass, usePassEntries, useRevokePass } from '@/api/passes';
import type { RouteProps } from '@/app/navigation/types';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { RetryNotice } from '@/components/RetryNotice';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { getPassStatus, type Pass } from '@/domain/pass';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { PassCard } from './PassCard';
import { buildPassHtml } from './passHtml';

export function PassDetailScreen({ route }: RouteProps<'PassDetail'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const remote = usePass(route.params.passId, route.params.listedPass);
  const status = remote.data && getPassStatus(remote.data, now);
  return (
    <Screen
      title={t('passes.detail.title')}
      subtitle={useResidenceLabel()}
      footer={
        remote.data &&
        status !== 'pending' && <MainAction pass={remote.data} isActive={status === 'active'} />
      }
    >
      <RemoteContent remote={remote}>
        {(pass) => (
          <>
            <PassCard pass={pass} now={now} />
            <EntryHistory pass={pass} isActive={status === 'active'} />
            {(status === 'active' || status === 'pending') && <RevokeButton pass={pass} />}
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}

interface ActivePassProps {
  pass: Pass;
  isActive: boolean;
}

function MainAction({ pass, isActive }: ActivePassProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const complex = useComplex();
  const { documents } = useDependencies();
  const { showError } = useDialogs();

  async function sharePass(): Promise<void> {
    await documents.sharePdf(
      `pass-${pass.code}.pdf`,
      await buildPassHtml(pass, complex, t, formats),
    );
  }

  return isActive ? (
    <Button
      icon="share-variant-outline"
      label={t('passes.detail.send')}
      onPress={() => sharePass().catch(showError)}
    />
  ) : (
    <Button
      icon="repeat"
      label={t('passes.detail.repeat')}
      onPress={() => navigation.navigate('NewPass', { guest: pass })}
    />
  );
}

function EntryHistory({ pass, isActive }: ActivePassProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const remote = usePassEntries(pass);
  const entries = remote.data;
  if (!entries && !remote.error) return <Skeleton cardCount={1} />;
  if (!entries) return <RetryNotice remote={remote} message={t('passes.detail.entriesMissing')} />;
  if (entries.length === 0 && !isActive) return null;
  return (
    <Card>
      <Text variant="title">{t('passes.detail.entries')}</Text>
      {entries.length === 0 && <Text isSecondary>{t('passes.detail.noEntries')}</Text>}
      {entries.map(({ id, at }) => (
        <DetailRow key={id} label={formatDate(at)} value={formatTime(at)} />
      ))}
    </Card>
  );
}

function RevokeButton({ pass: { id: passId, apartmentId } }: { pass: Pass }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const revokePass = useRevokePass();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('passes.detail.revokeTitle'),
      message: t('passes.detail.revokeMessage'),
      confirmLabel: t('passes.detail.revoke'),
      isDestructive: true,
    });
    if (isConfirmed)
      await revokePass
        .mutateAsync({ apartmentId, passId })
        .then(() => showToast(t('passes.detail.revoked')), showError);
  }

  return (
    <Button
      isCompact
      variant="danger"
      label={t('passes.detail.revoke')}
      isLoading={revokePass.isPending}
      onPress={confirmRevocation}
    />
  );
}
