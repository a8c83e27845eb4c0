export const apartments = {
  account: 'Account {{accountNumber}}',
  search: {
    label: 'Number, account or resident',
    hint: 'For example: 48, 2-48 for building 2, an account number or a surname.',
    pick: 'Choose an apartment',
  },
};

export const apartmentsErrors = {};
