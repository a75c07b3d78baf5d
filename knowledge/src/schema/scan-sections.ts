export const scanSections = {};
