import { type ReactElement, useContext } from 'react';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Button, type ButtonProps } from './Button';
import { BottomInsetContext } from './ScrollContent';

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

const useStyles = createStyles((palette) => ({
  fab: {
    position: 'absolute',
    right: spacing.page,
    maxWidth: '88%',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 16,
    // Separates it from a button of the same colour that scrolls under it.
    borderWidth: 2,
    borderColor: palette.page,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
