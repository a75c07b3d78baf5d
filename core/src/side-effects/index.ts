export { checkSideEffect, medicineAskedAbout } from './check-side-effect';
export * from './contract';
