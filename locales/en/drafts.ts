export const drafts = {};

export const draftsErrors = {};
