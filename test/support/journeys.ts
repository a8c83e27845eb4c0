import { screen, waitFor } from '@testing-library/react-native';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { normalizeContact } from '@/domain/contact';
import { parseCode } from '@/domain/operations/accounts';
import { type User, USERS } from '@/domain/user';

import { database } from './clientDatabase';
import { tapControl, typeText } from './renderApp';

export const PASSWORD = 'correct horse';

/** On the code screen: types the code that was last sent to `contact`. */
export async function enterSentCode(contact: string): Promise<void> {
  await screen.findByLabelText('Code');
  const messages = await database.listRecords(SENT_MESSAGES, {
    recipient: normalizeContact(contact),
  });
  const codes = messages
    .sort((left, right) => left.sentAt - right.sentAt)
    .map(({ body }) => parseCode(body))
    .filter(Boolean);
  await typeText('Code', codes.at(-1));
}

/** From the sign-in screen to Link Apartment, with PASSWORD. `contact` must be new to the database. */
export async function registerUser(contact: string, name = 'Ivan Petrov'): Promise<User> {
  await tapControl('Register');
  await typeText('Name', name);
  await typeText('E-mail or phone', contact);
  await typeText('Password', PASSWORD);
  await typeText('Repeat password', PASSWORD);
  await tapControl('Get a code');
  await enterSentCode(contact);
  await screen.findByText('Link apartment');
  const login = normalizeContact(contact);
  const [user] = await database.listRecords(
    USERS,
    login.includes('@') ? { email: login } : { phone: login },
  );
  return user;
}

/** From Link Apartment to the pending Home. Test files share a database, so `complexName` must be unique. */
export async function linkApartment(
  complexName: string,
  building: string,
  number: string,
  accountNumber: string,
): Promise<void> {
  await tapControl(/^Complex:/);
  await typeText('Search', complexName);
  await tapControl(new RegExp(`^(?!Complex:).*${complexName}`));
  await typeText('Building', building);
  await typeText('Apartment', number);
  await typeText('Personal account number', accountNumber);
  await tapControl('Send for approval');
  await screen.findByText('Approval is pending');
}

/** From the staff Queue, with one pending membership. */
export async function approveApplicant(): Promise<void> {
  await tapControl(/^Residents/);
  await tapControl('Approve');
  await waitFor(() => expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen());
}

export async function signOut(): Promise<void> {
  await tapControl('More');
  await tapControl('Sign out');
  await screen.findByText('Sign out?');
  await tapControl('Sign out');
  await screen.findByText('Forgot password');
}
