export * from './schema/common';
export type * from './schema/condition';
export type * from './schema/ingredient';
export type { Pack } from './schema/pack';
export * from './schema/selector';
export * from './schema/summary';
export type * from './schema/vocabulary';
