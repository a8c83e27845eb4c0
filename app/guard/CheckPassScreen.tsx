import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonProps, ButtonRow } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { type PermissionStatus, useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { CodeEntry } from './CodeEntry';
import { ScannerPanel } from './ScannerPanel';
import { useScreenChecker } from './useScreenChecker';
import { VerdictView } from './VerdictView';

export function CheckPassScreen(): ReactElement {
  const { t } = useTranslation();
  const { scanner, reportError } = useDependencies();
  const checker = useScreenChecker();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraRefused = permission === 'denied';
  const isTyping = prefersTyping || isCameraRefused;

  useEffect(
    () => void scanner.requestPermission().then(setPermission, reportError),
    [scanner, reportError],
  );

  function startScanning(): void {
    checker.finishCheck();
    setPrefersTyping(false);
    // The camera may have been allowed in the settings since it was refused.
    if (isCameraRefused) scanner.requestPermission().then(setPermission, reportError);
  }

  function startTyping(): void {
    checker.finishCheck();
    setPrefersTyping(true);
  }

  const typingButton: ButtonProps = {
    label: t('passes.check.enterCode'),
    icon: 'dialpad',
    variant: 'tonal',
    onPress: startTyping,
  };

  function renderFooter(): ReactElement | null {
    if (!checker.isActive) {
      const cameraButton: ButtonProps = {
        label: t('passes.check.useCamera'),
        icon: 'qrcode-scan',
        variant: 'tonal',
        onPress: startScanning,
      };
      return <ButtonRow buttons={[isTyping ? cameraButton : typingButton]} />;
    }
    if (!checker.result && !checker.error) return null;
    const nextButton: ButtonProps = {
      label: t('passes.check.scanNext'),
      icon: 'qrcode-scan',
      onPress: startScanning,
    };
    return <ButtonRow buttons={isCameraRefused ? [typingButton] : [typingButton, nextButton]} />;
  }

  function renderBody(): ReactElement {
    if (checker.isActive) return <VerdictView checker={checker} />;
    if (isTyping)
      return (
        <CodeEntry
          isCameraRefused={isCameraRefused}
          autoFocus={prefersTyping}
          onSubmit={checker.startCheck}
        />
      );
    return (
      <ScannerPanel
        isCameraAllowed={permission === 'granted'}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onScan={checker.startCheck}
      />
    );
  }

  return (
    <Screen title={t('passes.check.title')} subtitle={useComplex().name} footer={renderFooter()}>
      {renderBody()}
    </Screen>
  );
}
