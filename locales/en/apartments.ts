export const apartments = {
  account: 'Account {{accountNumber}}',
  collected: 'Collected',
  collectedSum: 'Collected {{collected, money}} of {{billed, money}}',
  outstanding: 'Outstanding',
  standings: { paid: 'Paid', unpaid: 'Unpaid', overdue: 'Overdue', unbilled: 'No bill' },
  add: 'Add apartments',
  addOne: 'Add one apartment',
  import: 'Import from a file',
  empty: 'No apartments yet',
  emptyHint: 'Import the list from your accounting software, and residents can link their homes.',
  noBills: 'No bills',
  noBillsHint: 'Import the month’s charges, or issue a single bill.',
  search: {
    title: 'Find an apartment',
    label: 'Number, account or resident',
    prompt: 'Which apartment?',
    hint: 'For example: 48, 2-48 for building 2, an account number or a surname.',
    pick: 'Choose an apartment',
  },
  residents: {
    title: 'Residents',
    empty: 'Nobody has linked this apartment yet.',
    moveOut: 'Move out',
    moveOutTitle: 'Move this resident out?',
    moveOutMessage: '{{name}} loses access to the apartment at once, and their passes are revoked.',
    movedOut: 'Resident moved out',
  },
  form: {
    createTitle: 'New apartment',
    editTitle: 'Edit apartment',
    hints: {
      building: 'For example: 2 or 5 корп. 2',
      number: 'For example: 48 or 12А. Give a storeroom or a parking space a label: кл. 7',
      accountNumber: 'As on the bill, with its leading zeros',
    },
  },
};

export const apartmentsErrors = {
  apartmentExists: 'This building already has an apartment with this number',
  accountNumberTaken: 'Another apartment has this account number',
};
