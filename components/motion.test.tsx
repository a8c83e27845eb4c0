import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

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
  { isReduced: false, animationCount: 1, stackAnimation: 'default' },
  { isReduced: true, animationCount: 0, stackAnimation: 'none' },
])('when reduced motion is $isReduced', ({ isReduced, animationCount, stackAnimation }) => {
  beforeEach(async () => {
    useReducedMotion.mockReturnValue(isReduced);
    const { resident } = await createHousehold(database);
    await renderApp({ user: resident });
    await screen.findByText('No news yet');
  });

  test(`a list has ${animationCount} layout animation`, () => {
    expect(listPropValues('itemLayoutAnimation')).toHaveLength(animationCount);
  });

  test(`the stack's animation is ${stackAnimation}`, () => {
    expect(listPropValues('stackAnimation')).toEqual([stackAnimation]);
  });

  test(`a dialog has ${animationCount} entering animation`, async () => {
    await tapControl('More');
    await tapControl('Sign out');
    await screen.findByText('Sign out?');

    expect(listPropValues('entering')).toHaveLength(animationCount);
  });
});
