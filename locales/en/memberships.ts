export const memberships = {
  link: {
    title: 'Link apartment',
    intro:
      'Take the details from any bill. The management company will confirm that you live here.',
    complex: 'Complex',
    chooseComplex: 'Choose your complex',
    building: 'Building',
    number: 'Apartment',
    accountNumber: 'Personal account number',
    accountHint: 'At the top of your bill',
    submit: 'Send for approval',
    sent: 'Sent for approval',
    noComplexes: 'No complexes yet',
    noComplexesHint: 'Ask your management company whether it uses Kalitka.',
  },
  statuses: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    revoked: 'Moved out',
  },
  pendingTitle: 'Approval is pending',
  pendingMessage:
    'The management company is checking your details. You can read the news now; bills, requests and passes open once it approves.',
  rejectedTitle: '{{address, address}}: not approved',
  rejectionReason: 'Reason: {{reason}}',
  account: 'Account\u00A0{{accountNumber}}',
  current: 'Current',
  switchTo: 'Switch',
  add: 'Add an apartment',
  empty: 'No apartments yet',
  emptyHint: 'Link your apartment to see its bills and send requests.',
  leave: 'Unlink',
  leaveTitle: 'Unlink {{address, address}}?',
  leaveMessage: 'You will lose access to its bills and requests, and your passes will be revoked.',
  left: 'The apartment is unlinked',
  queue: {
    tab: 'Residents',
    empty: 'Nobody is waiting',
    emptyHint: 'Residents who link an apartment appear here for approval.',
    approveAll: 'Approve all {{count}}',
    approveFirst: 'Approve the first {{count}}',
    approveAllTitle: 'Approve everyone in this list?',
    approveAllMessage: 'They will see the bills, meters and passes of their apartments.',
    approved: 'Approved: {{count}}',
    rejected: 'Rejected',
    rejectTitle: 'Reason for rejection',
    reasons: {
      notListed: 'Not listed as an owner or tenant',
      wrongApartment: 'Wrong apartment',
      documents: 'Please bring your documents to the office',
    },
  },
  notifications: {
    requested: {
      title: 'A new resident is waiting',
      body: '{{address, address}}: approve or reject the request.',
    },
    approved: {
      title: 'Welcome home',
      body: '{{address, address}} is approved. Bills, requests and passes are open.',
    },
    rejected: { title: 'Apartment not approved', body: '{{address, address}}: {{reason}}' },
    revoked: {
      title: 'Access has ended',
      body: 'The management company has unlinked {{address, address}} from your account.',
    },
  },
  activity: {
    approved: 'Approved {{name}}: {{address, address}}',
    rejected: 'Rejected {{name}}: {{address, address}}',
    revoked: 'Moved out {{name}}: {{address, address}}',
    left: 'Left {{address, address}}',
  },
};

export const membershipsErrors = {
  apartmentMismatch: 'These details do not match any apartment. Check them against your bill.',
  apartmentAlreadyLinked: 'This apartment is already linked to your account',
  tooManyApartments: 'An account can have up to {{limit}} apartments',
  membershipAlreadyDecided: 'Someone has already dealt with this request',
  membershipEnded: 'This resident has already moved out',
};
