export const passes = {};

export const passesErrors = {};
