export const shop = {};

export const shopErrors = {};
