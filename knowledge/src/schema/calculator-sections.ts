export const calculatorSections = {};
