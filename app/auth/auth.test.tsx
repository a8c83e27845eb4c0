import { screen, waitFor } from '@testing-library/react-native';

import { markLineBreaks } from '@/components/lineBreaks';
import { DEV_OPERATOR } from '@/dev/app/standIns';
import { createRandomId, createRandomPhone } from '@/test/factories/core';
import { enterSentCode, PASSWORD, registerUser, signOut } from '@/test/support/journeys';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

async function createAccount(contact = `${createRandomId()}@kalitka.example`) {
  await renderApp();
  await registerUser(contact);
  await signOut();
  return contact;
}

async function submitCredentials(contact, password) {
  await typeText('E-mail or phone', contact);
  await typeText('Password', password);
  await tapControl('Sign in');
}

test('an e-mail address signs in whatever its letter case', async () => {
  const email = await createAccount();

  await submitCredentials(` ${email.toUpperCase()} `, PASSWORD);

  expect(await screen.findByText('Link apartment')).toBeOnTheScreen();
});

test('a phone number signs in with the password and a code', async () => {
  const phone = await createAccount(createRandomPhone());

  await submitCredentials(phone, PASSWORD);
  await enterSentCode(phone);

  expect(await screen.findByText('Link apartment')).toBeOnTheScreen();
});

test('a wrong password shows "Incorrect login or password"', async () => {
  await submitCredentials(await createAccount(), 'wrong password');

  expect(await screen.findByText('Incorrect login or password')).toBeOnTheScreen();
});

test('a reset returns to Sign-in, where the new password works', async () => {
  const email = await createAccount();

  await typeText('E-mail or phone', email);
  await tapControl('Forgot password');
  await tapControl('Get a code');
  await enterSentCode(email);
  await typeText('New password', 'another password');
  await typeText('Repeat password', 'another password');
  await tapControl('Set the new password');
  await screen.findByText('Password changed');
  await typeText('Password', 'another password');
  await tapControl('Sign in');

  expect(await screen.findByText('Link apartment')).toBeOnTheScreen();
});

test('without a connection, the form says so and keeps its input', async () => {
  const { setOnline } = await renderApp();
  await screen.findByText('Forgot password');
  setOnline(false);

  await submitCredentials('ivan@kalitka.example', PASSWORD);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('two different passwords are refused beside the field', async () => {
  await renderApp();

  await tapControl('Register');
  await typeText('Password', PASSWORD);
  await typeText('Repeat password', 'another password');
  await tapControl('Get a code');

  expect(await screen.findByText('The passwords do not match')).toBeOnTheScreen();
});

test('a changed password keeps this phone signed in', async () => {
  const { phone } = await renderApp();
  await registerUser(createRandomPhone());
  await tapControl('More');
  await tapControl(/Ivan Petrov/);
  await tapControl(/Change password/);
  await typeText('Current password', PASSWORD);
  await typeText('New password', 'another password');
  await typeText('Repeat password', 'another password');
  await tapControl('Save');
  await screen.findByText('Password changed');

  await renderApp({ phone });

  expect(await screen.findByText('Link apartment')).toBeOnTheScreen();
});

test('a second contact is added with the password and a code', async () => {
  const email = `${createRandomId()}@kalitka.example`;
  await renderApp();
  await registerUser(createRandomPhone());

  await tapControl('More');
  await tapControl(/Ivan Petrov/);
  await tapControl(/E-mail/);
  await typeText('New e-mail address', email);
  await typeText('Current password', PASSWORD);
  await tapControl('Get a code');
  await enterSentCode(email);

  expect(await screen.findByText(markLineBreaks(email))).toBeOnTheScreen();
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { phone } = await renderApp();
  const user = await registerUser(createRandomPhone());

  await tapControl('More');
  await tapControl(/Ivan Petrov/);
  await tapControl(/Delete account/);
  await typeText('Current password', PASSWORD);
  await tapControl('Delete account');
  await tapControl('Delete');

  await screen.findByText('Forgot password');
  await waitFor(async () =>
    expect((await phone.storages.values.getAllKeys()).join()).not.toContain(user.id),
  );
});

test('the privacy policy opens an e-mail to the operator', async () => {
  const { phone } = await renderApp();
  await tapControl('Privacy policy');

  await tapControl('Write an e-mail');

  expect(phone.openedLinks).toEqual([`mailto:${DEV_OPERATOR.email}`]);
});
