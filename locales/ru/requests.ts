export const requests = {};

export const requestsErrors = {};
