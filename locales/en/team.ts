export const team = {
  title: 'Team',
  sections: { invited: 'Invited', staff: 'Staff', guard: 'Guards', partner: 'Partners' },
  you: '{{name}} (you)',
  empty: 'Nobody here yet',
  emptyHint: 'Invite staff, guards and partners by e-mail or phone.',
  invite: 'Invite',
  validUntil: 'Valid until {{day}}',
  notDelivered:
    'No message was sent. The invitation still works: ask them to sign in with this contact.',
  cancelInvitation: 'Cancel the invitation',
  invitationCancelled: 'Invitation cancelled',
  remove: 'Remove',
  removeTitle: 'Remove from the team?',
  removeMessage: '{{name}} loses this role at once. The invitations that they sent are cancelled.',
  removeSelfMessage:
    'You will lose access to this complex at once, until another staff member invites you.',
  removed: 'Removed from the team',
  form: {
    title: 'Invite to the team',
    contact: 'E-mail or phone',
    contactHint: 'They sign in or register with this contact, then accept.',
    role: 'Role',
    roleHints: {
      staff: 'Sees and manages everything in the complex, including the team.',
      guard: 'Checks passes, and sees the expected guests and the entry log.',
      partner: 'Handles one partner’s orders and catalogue.',
    },
    partner: 'Works for',
    partnersMissing: 'Could not load the partners.',
    noPartners: 'Add the partner first, then invite its operator.',
    send: 'Send the invitation',
    invited: 'Invitation created',
  },
  offer: {
    title: 'Invitation to {{complexName}}',
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline the invitation?',
    declineMessage: 'To join later, you will need a new one.',
  },
  message: {
    title: 'Invitation to {{complexName}}',
    emailBody:
      'You are invited to the team of {{complexName}} in the Kalitka app. Role: {{role}}.\n\nSign in or register with this e-mail address, then accept the invitation. It is valid for {{dayCount}} days.',
    smsBody:
      'Kalitka: you are invited to {{complexName}} ({{role}}). Sign in to the app with this number within {{dayCount}} days to accept.',
  },
  activity: {
    invited: 'Invited {{contactEnd}}. Role: $t(common.roles.{{role}})',
    joined: '{{name}} joined the team. Role: $t(common.roles.{{role}})',
    removed: 'Removed {{name}} from the team. Role: $t(common.roles.{{role}})',
  },
};

export const teamErrors = {
  alreadyInTeam: 'This person is already in the team. To change their role, remove them first.',
  invitationPartnerMissing: 'Choose a partner',
  invitationExpired: 'This invitation has expired or was cancelled',
  roleConflict:
    'An account can have only one role. Ask to be removed from your current one, or use another account.',
  cannotRemoveLastStaff: 'The last staff member cannot be removed. Invite another one first.',
};
