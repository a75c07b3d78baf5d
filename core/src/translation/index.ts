export * from './contract';
export * from './offered';
export { translateLabel } from './translate-label';
