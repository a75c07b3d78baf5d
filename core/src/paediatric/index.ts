export * from './child-dose';
export * from './contract';
export { childMedicineFor, childMedicineNames } from './regimens';
