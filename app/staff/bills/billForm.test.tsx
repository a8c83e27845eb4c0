import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { spacing } from '@/styles/tokens';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

import { getUpcomingDueDate } from './billForm';

async function openBillForm() {
  const { staff } = await createHousehold(database);
  const app = await renderApp({ user: staff });
  await tapControl('Manage');
  await tapControl('Bills');
  await tapControl('Single bill');
  return app;
}

test.each([
  ['2026-12', '2027-01-15', '2027-01-15'],
  ['2026-12', '2027-01-16', '2027-02-15'],
  ['2026-06', '2027-01-10', '2027-01-15'],
  ['2027-02', '2027-01-18', '2027-03-15'],
])('a bill for %s issued on %s is due on %s', (period, today, expectedDueDate) => {
  expect(getUpcomingDueDate(period, today)).toBe(expectedDueDate);
});

test('after the 15th, the form offers the 15th of the next month', async () => {
  await openBillForm();

  expect(await screen.findByText('15 February')).toBeOnTheScreen();
});

test('a due date in the past has a warning', async () => {
  const { phone } = await openBillForm();
  phone.nextInstant = Date.parse('2027-01-10T09:00:00Z');

  await tapControl(/15\sFebruary/);

  expect(await screen.findByText(/^This date has passed/)).toBeOnTheScreen();
});

describe('a refused form', () => {
  const { measureLayout } = View.prototype;
  const { scrollTo } = ScrollView.prototype;
  const { focus } = TextInput.prototype;

  /** The test renderer has no layout, so a view's position is its index in the tree. */
  function getTop(view) {
    return screen.UNSAFE_getAllByType(View).findIndex(({ instance }) => instance === view);
  }

  async function expectScrollToField(label) {
    const frame = screen.UNSAFE_getAllByType(FieldFrame).find(({ props }) => props.label === label);
    await waitFor(() =>
      expect(scrollTo.mock.lastCall?.[0].y).toBe(
        getTop(frame.findByType(View).instance) - spacing.page,
      ),
    );
  }

  beforeEach(async () => {
    measureLayout.mockImplementation(function (_content, onMeasure) {
      onMeasure(0, getTop(this));
    });
    await openBillForm();
    scrollTo.mockClear();
    focus.mockClear();
  });

  afterEach(() => measureLayout.mockReset());

  test('scrolls to a picker with the first error, and focuses no input below it', async () => {
    await tapControl('Issue the bill');

    await expectScrollToField('Apartment');
    expect(focus).not.toHaveBeenCalled();
  });

  test('scrolls again when it is refused again', async () => {
    await tapControl('Issue the bill');
    await expectScrollToField('Apartment');
    scrollTo.mockClear();

    await tapControl('Issue the bill');

    await expectScrollToField('Apartment');
  });

  test('focuses a text field with the first error', async () => {
    await tapControl(/^Apartment:/);
    await typeText('Number, account or resident', '48');
    await tapControl(/apt 48/);
    await typeText('Service 1', 'Key fob');

    await tapControl('Issue the bill');

    await expectScrollToField('Amount 1, ₽');
    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Amount 1, ₽');
  });
});
