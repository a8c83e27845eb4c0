import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { FlatList } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTranslator } from '@/locales/createTranslator';
import { createTheme } from '@/styles/theme';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

import { FabDock } from './Fab';
import { RecordList } from './RecordList';
import { Text } from './Text';

test('of 1,000 rows, only the first screenful is mounted', () => {
  const data = Array.from({ length: 1000 }, (_, index) => ({ id: String(index) }));

  render(
    <PaperProvider theme={createTheme('resident', 'light')}>
      <RecordList
        list={{ data, error: null, updatedAt: 0, refresh: jest.fn() }}
        renderItem={({ id }) => <Text>Row {id}</Text>}
        empty={{}}
      />
    </PaperProvider>,
  );

  expect(screen.getAllByText(/^Row/)).toHaveLength(10);
});

test.each([
  ['failed', 1, { error: new Error('The query failed.') }],
  ['is empty', 1, { data: [] }],
  ['has rows', 0, { data: [{ id: '1' }] }],
])('a list that %s has %d dock for the floating button', (_name, expectedDockCount, state) => {
  render(
    <I18nextProvider i18n={createTranslator('en')}>
      <PaperProvider theme={createTheme('resident', 'light')}>
        <RecordList
          hasFab
          list={{ error: null, updatedAt: 0, refresh: jest.fn(), ...state }}
          renderItem={({ id }) => <Text>Row {id}</Text>}
          empty={{ icon: 'inbox' }}
        />
      </PaperProvider>
    </I18nextProvider>,
  );

  expect(screen.UNSAFE_queryAllByType(FabDock)).toHaveLength(expectedDockCount);
});

test('typing in a form does not render the list below it again', async () => {
  const { resident } = await createHousehold(database);
  await renderApp({ user: resident });
  await screen.findByText('No news yet');
  await screen.findByLabelText('0 Unread alerts');
  await tapControl('New request');
  await typeText('What happened?', 'A');
  const listProps = screen.UNSAFE_getByType(FlatList).props;

  await typeText('What happened?', 'A leak');

  expect(screen.UNSAFE_getByType(FlatList).props === listProps).toBe(true);
});
