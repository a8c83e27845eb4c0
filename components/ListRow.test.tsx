import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from '@/styles/theme';

import { ListRow } from './ListRow';
import { StatusChip } from './StatusChip';

describe.each(['New', 'Waiting for approval'])('the chip "%s"', (label) => {
  test.each([
    ['beside the title', 390, 1, { maxWidth: 136 }],
    ['below the title', 320, 1, { width: '100%' }],
    ['below the title', 390, 2, { width: '100%' }],
  ])('is %s at width %d and font scale %d', (_position, width, fontScale, expectedStyle) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });

    render(
      <PaperProvider theme={createTheme('resident', 'light')}>
        <ListRow icon="door" title="Entrance" trailing={<StatusChip tone="info" label={label} />} />
      </PaperProvider>,
    );

    const slot = screen.UNSAFE_getByType(StatusChip).findByType(View);
    expect(StyleSheet.flatten(slot.props.style)).toMatchObject(expectedStyle);
  });
});
