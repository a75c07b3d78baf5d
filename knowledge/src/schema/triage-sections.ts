export const triageSections = {};
