export * from './allergy';
export * from './condition';
export * from './medication';
export * from './placed';
export * from './profile';
