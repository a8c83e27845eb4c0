export const inbox = {
  title: 'Notifications',
  empty: 'No notifications',
  emptyHint: 'Request updates, new bills and alerts will appear here.',
  new: 'New',
  refusedTitle: 'Notifications are off',
  refusedMessage:
    'To hear about requests, bills and alerts, allow notifications for Kalitka in your phone’s settings.',
  openSettings: 'Open settings',
  settingsHint: 'What you switch off still appears under the bell.',
  kinds: {
    alerts: 'Alerts',
    bills: 'Bills and payments',
    requests: 'Requests and orders',
    meters: 'Meter readings',
    votes: 'Votes',
    passes: 'Passes and guests',
    account: 'Apartments and access',
  },
};
