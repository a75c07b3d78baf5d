export * from './check';
export * from './product';
