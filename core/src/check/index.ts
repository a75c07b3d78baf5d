export { resolveAllergy, searchAllergens, type AllergyReading, type NamedAllergen } from './allergy-names';
export { checkRecord, checkSafety, inReadingOrder } from './check-safety';
export { SEVERITY_RANK } from './concern';
export { conditionsOf, resolveCondition, searchConditions, type NamedCondition } from './condition-names';
export * from './headline';
export { spacingBetween, type Spacing } from './spacing';
export { medicinesOf, type Medicine, type MedicinePart } from './medicines';
export * from './proposals';
export * from './types';
