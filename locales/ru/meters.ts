export const meters = {};

export const metersErrors = {};
