export const checkSections = {};
