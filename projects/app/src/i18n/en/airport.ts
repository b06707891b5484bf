export const airport = {};
