import type { ScreenMap } from '@/app/navigation/types';
import type { Complex } from '@/domain/complex';
import type { RequestCodeInput } from '@/domain/operations/accounts';

import { ChooseComplexScreen } from './apartments/ChooseComplexScreen';
import { LinkApartmentScreen } from './apartments/LinkApartmentScreen';
import { OwnApartmentsScreen } from './apartments/OwnApartmentsScreen';
import { ComplexContactsScreen } from './ComplexContactsScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { InboxScreen } from './inbox/InboxScreen';
import { NotificationSettingsScreen } from './inbox/NotificationSettingsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ChangeContactScreen } from './profile/ChangeContactScreen';
import { ChangeNameScreen } from './profile/ChangeNameScreen';
import { ChangePasswordScreen } from './profile/ChangePasswordScreen';
import { ContactCodeScreen } from './profile/ContactCodeScreen';
import { DeleteAccountScreen } from './profile/DeleteAccountScreen';
import { ProfileScreen } from './profile/ProfileScreen';

/** The screens that every mode has. */
export type AccountRoutes = {
  LinkApartment: { complex: Complex } | undefined;
  ChooseComplex: undefined;
  OwnApartments: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Profile: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  ChangeContact: { field: 'email' | 'phone' };
  ContactCode: { codeRequest: RequestCodeInput };
  DeleteAccount: undefined;
  ComplexContacts: undefined;
  Feedback: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  LinkApartment: LinkApartmentScreen,
  ChooseComplex: ChooseComplexScreen,
  OwnApartments: OwnApartmentsScreen,
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
  Profile: ProfileScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  ChangeContact: ChangeContactScreen,
  ContactCode: ContactCodeScreen,
  DeleteAccount: DeleteAccountScreen,
  ComplexContacts: ComplexContactsScreen,
  Feedback: FeedbackScreen,
  Privacy: PrivacyScreen,
};
