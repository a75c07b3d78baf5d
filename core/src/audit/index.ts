export * from './audit';
export * from './contract';
