export const literacy = {};
