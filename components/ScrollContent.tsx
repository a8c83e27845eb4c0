import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, useWindowDimensions, type ViewStyle } from 'react-native';

import type { RemoteData } from '@/domain/remoteData';
import { spacing } from '@/styles/tokens';

import { MissingData, StaleDataNote, useRefreshControl } from './RemoteStates';

const FAB_CLEARANCE = 72;

/** How far the home bar reaches into the screen's body: zero above a tab bar or a footer. */
export const BottomInsetContext = createContext(0);

export function useContentStyle({ hasFab = false } = {}): ViewStyle {
  const bottomInset = useContext(BottomInsetContext);
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.page,
    paddingBottom: spacing.page + bottomInset + (hasFab ? FAB_CLEARANCE * fontScale : 0),
  };
}

/** A screen's scrolling body, for content that needs no request. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
      {children}
    </ScrollView>
  );
}

interface RemoteContentProps<T> {
  remote: RemoteData<T>;
  children(data: T): ReactNode;
}

/** A screen's scrolling body for one query, with its loading, error and offline states and pull to refresh. */
export function RemoteContent<T>({ remote, children }: RemoteContentProps<T>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(remote.refresh)}
      contentContainerStyle={useContentStyle()}
    >
      <StaleDataNote remote={remote} />
      {remote.data === undefined ? <MissingData remote={remote} /> : children(remote.data)}
    </ScrollView>
  );
}
