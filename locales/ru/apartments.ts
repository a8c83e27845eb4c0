export const apartments = {};

export const apartmentsErrors = {};
