export * from './check/types';
export * from './contracts/check';
export * from './contracts/product';
export * from './labels/evidence';
export * from './names/types';
export * from './pack/per-pack';
export * from './pack/traits';
