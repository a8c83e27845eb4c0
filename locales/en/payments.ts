export const payments = {};

export const paymentsErrors = {};
