import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Button, type ButtonProps } from './Button';
import { BottomInsetContext } from './ScrollContent';

const HEIGHT = 56;

/** The floating "new" button. Give the list below it `hasFab`. */
export function Fab(props: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactElement {
  const styles = useStyles();
  const bottomInset = useContext(BottomInsetContext);
  return (
    <Button
      icon="plus"
      maximumFontScale={1.4}
      style={[styles.fab, { bottom: spacing.page + bottomInset }]}
      {...props}
    />
  );
}

/** A strip under the floating button. The list ends above it, so the button covers nothing. */
export function FabDock(): ReactElement {
  const styles = useStyles();
  const height = spacing.gap + HEIGHT + spacing.page + useContext(BottomInsetContext);
  return <View style={[styles.dock, { height }]} />;
}

const useStyles = createStyles((palette) => ({
  dock: { borderTopWidth: 1, borderTopColor: palette.border },
  fab: {
    position: 'absolute',
    right: spacing.page,
    maxWidth: '88%',
    minHeight: HEIGHT,
    paddingHorizontal: 20,
    borderRadius: 16,
    // Separates it from a button of the same colour that scrolls under it.
    borderWidth: 2,
    borderColor: palette.page,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
