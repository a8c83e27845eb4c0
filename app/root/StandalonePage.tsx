import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { AppFrame } from './AppFrame';

/** A page outside any navigator: the account is still loading, or the app has crashed. */
export function StandalonePage({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppFrame role="resident">
      <PageBody>{children}</PageBody>
    </AppFrame>
  );
}

function PageBody({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onBand } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.page }]}>
        <Text variant="appBar" color={onBand}>
          {t('common.appName')}
        </Text>
      </View>
      <ScrollContent>{children}</ScrollContent>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { padding: spacing.page, backgroundColor: palette.band },
}));
