export const complex = {
  setup: {
    title: 'Set up the complex',
    progress: '{{doneCount}} of {{stepCount}}',
    steps: {
      apartments: 'Add apartments',
      meters: 'Add meters',
      team: 'Invite the team',
      bills: 'Issue the first bills',
    },
    hints: {
      apartments: 'Residents link theirs by account number',
      meters: 'With their opening readings',
      team: 'Staff, guards and partners',
      bills: 'From your accounting software',
    },
    hide: 'Hide the checklist',
  },
  settings: {
    title: 'Complex settings',
    name: 'Name',
    timezone: 'Timezone: {{timezone}}',
    requestDueDays: 'Request deadline, days',
    requestDueDaysHint: 'A new request is overdue after this time.',
    contacts: 'Contacts for residents',
    emergencyPhone: 'Emergency phone',
    emergencyPhoneHint: 'Residents are offered this number in an emergency.',
    phone: 'Office phone',
    email: 'Office e-mail',
    address: 'Office address',
    officeHours: 'Office hours',
  },
  log: {
    title: 'Activity log',
    subjects: { bill: 'Bills', membership: 'Residents', reading: 'Readings', role: 'Team' },
    deletedAccount: 'Deleted account',
    empty: 'Nothing has changed yet',
    emptyHint: 'Changes to roles, residents, bills and readings appear here, with who made them.',
  },
};

export const complexErrors = {
  complexNameTaken: 'Another complex already has this name',
};
