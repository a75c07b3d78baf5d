export const askSections = {};
