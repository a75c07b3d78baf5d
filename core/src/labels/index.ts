export * from './contract';
export * from './evidence';
