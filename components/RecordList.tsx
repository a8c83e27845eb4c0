import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated from 'react-native-reanimated';

import type { RemoteList } from '@/domain/remoteData';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FabDock } from './Fab';
import { useMotion } from './motion';
import { MissingData, StaleDataNote, useRefreshControl } from './RemoteStates';
import { useContentStyle } from './ScrollContent';
import { Column } from './Stack';
import { Text } from './Text';

interface RecordListProps<T> {
  list: RemoteList<T>;
  renderItem(item: T, index: number): ReactElement;
  /** Null when the header already shows the only records. */
  empty: EmptyStateProps | null;
  /** Continues the app bar, like `Screen`'s band, but scrolls with the rows. */
  band?: ReactNode;
  /** Shown above the rows in every state: filters, a summary. */
  header?: ReactNode;
  /** A heading is drawn above each row whose title differs from the previous row's. */
  getSectionTitle?(item: T): string;
  /** Leaves room for a floating button: below the last row, and clear of an empty or error state. */
  hasFab?: boolean;
}

/** A virtualised list with its loading, empty, error and offline states, paging and pull to refresh. */
export function RecordList<T extends { id: string }>({
  list,
  renderItem,
  empty,
  band,
  header,
  getSectionTitle,
  hasFab,
}: RecordListProps<T>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { layoutTransition } = useMotion();
  const isEmptyOrFailed = list.data
    ? list.data.length === 0 && empty !== null
    : list.error !== null;
  const isFabDocked = hasFab && isEmptyOrFailed;
  const contentStyle = useContentStyle({ hasFab: hasFab && !isFabDocked });
  const refreshControl = useRefreshControl(list.refresh);
  const isStale = list.error !== null && list.data !== undefined;

  function renderRow(item: T, index: number): ReactElement {
    if (!getSectionTitle) return renderItem(item, index);
    const previousItem = list.data?.[index - 1];
    const title = getSectionTitle(item);
    return (
      <Column>
        {(!previousItem || getSectionTitle(previousItem) !== title) && (
          <Text variant="section" style={index > 0 && { marginTop: spacing.tiny }}>
            {title}
          </Text>
        )}
        {renderItem(item, index)}
      </Column>
    );
  }

  return (
    <>
      <Animated.FlatList
        data={list.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={
          band || header || isStale ? (
            <Column>
              {band ? <Column style={styles.band}>{band}</Column> : null}
              <StaleDataNote remote={list} />
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          list.data ? empty && <EmptyState {...empty} /> : <MissingData remote={list} />
        }
        ListFooterComponent={
          list.isLoadingMore ? <ActivityIndicator color={palette.primary} /> : null
        }
        itemLayoutAnimation={layoutTransition}
        onEndReached={() => list.loadMore?.()}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {isFabDocked && <FabDock />}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  band: {
    margin: -spacing.page,
    marginBottom: spacing.tiny,
    padding: spacing.page,
    paddingTop: 0,
    backgroundColor: palette.band,
  },
}));
