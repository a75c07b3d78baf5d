export * from './contract';
export { findSymptoms, type SymptomInText } from './symptoms/find-symptoms';
export { screenForEmergency } from './screen';
