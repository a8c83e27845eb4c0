import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { createTheme } from '@/styles/theme';
import { createHousehold } from '@/test/factories/core';
import { buildPhotoContent } from '@/test/factories/photos';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

import { StatusChip } from './StatusChip';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** The values that the mounted components have for `propName`, without duplicates and undefined. */
function listPropValues(propName) {
  const elements = screen.UNSAFE_root.findAll(({ props }) => props[propName] !== undefined);
  return [...new Set(elements.map(({ props }) => props[propName]))];
}

describe.each([
  { isReduced: false, animationCount: 1, stackAnimation: 'default', viewerAnimation: 'fade' },
  { isReduced: true, animationCount: 0, stackAnimation: 'none', viewerAnimation: 'none' },
])(
  'when reduced motion is $isReduced',
  ({ isReduced, animationCount, stackAnimation, viewerAnimation }) => {
    let phone;

    beforeEach(async () => {
      useReducedMotion.mockReturnValue(isReduced);
      const { resident } = await createHousehold(database);
      ({ phone } = await renderApp({ user: resident }));
      await screen.findByText('No news yet');
    });

    test(`a list has ${animationCount} layout animation`, () => {
      expect(listPropValues('itemLayoutAnimation')).toHaveLength(animationCount);
    });

    test(`the stack's animation is ${stackAnimation}`, () => {
      expect(listPropValues('stackAnimation')).toEqual([stackAnimation]);
    });

    test(`the photo viewer's animation is ${viewerAnimation}`, async () => {
      phone.nextPhotos = [buildPhotoContent()];
      await tapControl('New request');
      await tapControl('Add photo');
      await tapControl('Choose from gallery');
      await screen.findByLabelText('Remove photo 1');
      await tapControl('Plumbing');
      await typeText('What happened?', 'A leak');
      await tapControl('Send request');
      await tapControl(/№ \d{6}/);
      await tapControl('Open photo 1');

      expect(listPropValues('animationType')).toEqual([viewerAnimation]);
    });

    test(`a dialog has ${animationCount} entering animation`, async () => {
      await tapControl('More');
      await tapControl('Sign out');
      await screen.findByText('Sign out?');

      expect(listPropValues('entering')).toHaveLength(animationCount);
    });
  },
);

test.each([
  { isReduced: false, animationCount: 1 },
  { isReduced: true, animationCount: 0 },
])(
  'when reduced motion is $isReduced, a changed status has $animationCount entering animation',
  ({ isReduced, animationCount }) => {
    useReducedMotion.mockReturnValue(isReduced);
    const theme = createTheme('resident', 'light');
    const wrapper = ({ children }) => <PaperProvider theme={theme}>{children}</PaperProvider>;
    render(<StatusChip tone="info" label="New" />, { wrapper });

    screen.rerender(<StatusChip tone="success" label="Done" />);

    expect(listPropValues('entering')).toHaveLength(animationCount);
  },
);
