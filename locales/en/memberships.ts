export const memberships = {};

export const membershipsErrors = {};
