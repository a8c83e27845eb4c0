export const inbox = {};

export const inboxErrors = {};
