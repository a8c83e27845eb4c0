import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { PAYMENT_RETURN_URL } from '@/domain/payment';
import type { Links } from '@/lib/dependencies';

export const links: Links = {
  async openPaymentPage(url) {
    // An ephemeral session spares iOS users a "wants to sign in" prompt.
    await openAuthSessionAsync(url, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
  },
  callPhone: (phone) => Linking.openURL(`tel:${phone}`),
  composeEmail: (email) => Linking.openURL(`mailto:${email}`),
  openSettings: () => Linking.openSettings(),
};
