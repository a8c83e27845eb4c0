import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DialogsProvider } from '@/components/Dialogs';
import { FormatsContext } from '@/components/formats';
import type { Language } from '@/domain/language';
import type { Role } from '@/domain/user';
import { useDependencies } from '@/lib/dependencies';
import { createFormats } from '@/locales/formats';
import { createTheme } from '@/styles/theme';

interface AppFrameProps {
  role: Role;
  /** The current complex's timezone. */
  timezone?: string;
  children: ReactNode;
}

/** The role's theme, the formatters and the dialogs. The splash screen stays until this is mounted. */
export function AppFrame({
  role,
  timezone = 'Europe/Moscow',
  children,
}: AppFrameProps): ReactElement {
  const { clock, hideSplashScreen } = useDependencies();
  const { t, i18n } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createTheme(role, scheme), [role, scheme]);
  const formats = useMemo(
    () => createFormats(i18n.language as Language, t, timezone, clock),
    [i18n.language, t, timezone, clock],
  );
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="light" />
      <FormatsContext value={formats}>
        <DialogsProvider>{children}</DialogsProvider>
      </FormatsContext>
    </PaperProvider>
  );
}
