export const nameSections = {};
