export const bills = {};

export const billsErrors = {};
