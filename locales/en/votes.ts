export const votes = {};

export const votesErrors = {};
