export const complex = {};

export const complexErrors = {};
