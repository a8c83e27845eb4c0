import { focusManager, onlineManager } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Language } from '@/domain/language';
import { type AppDependencies, DependenciesContext, useDependencies } from '@/lib/dependencies';
import { useStoredValue } from '@/lib/useStoredValue';
import { createTranslator } from '@/locales/createTranslator';

import { AuthGate } from './root/AuthGate';
import { ErrorBoundary } from './root/ErrorBoundary';

/** The whole app, on the given dependencies. Each entry point registers the result. */
export function createApp(dependencies: AppDependencies): ComponentType {
  return function App(): ReactElement {
    return (
      <DependenciesContext value={dependencies}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LocalizedApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DependenciesContext>
    );
  };
}

function LocalizedApp(): ReactElement | null {
  const { valueStore, device, connectivity, loadFonts, reportError } = useDependencies();
  const [translator] = useState(() => createTranslator(device.language));
  const [chosenLanguage, storeLanguage] = useStoredValue<Language>(valueStore, 'language');
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);

  useEffect(() => {
    void loadFonts()
      .catch(reportError)
      .then(() => setAreFontsLoaded(true));
  }, [loadFonts, reportError]);

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // A screen changes the language through i18next; the choice is stored here and restored at start-up.
  useEffect(() => {
    if (chosenLanguage && chosenLanguage !== translator.language)
      void translator.changeLanguage(chosenLanguage);
    const handleChange = (language: string): void => storeLanguage(language as Language);
    translator.on('languageChanged', handleChange);
    return () => translator.off('languageChanged', handleChange);
  }, [translator, chosenLanguage, storeLanguage]);

  if (!areFontsLoaded || chosenLanguage === undefined) return null;
  return (
    <I18nextProvider i18n={translator}>
      <ErrorBoundary>
        <AuthGate />
      </ErrorBoundary>
    </I18nextProvider>
  );
}
