export { parseAmount, type ParsedAmount } from './amount';
export * from './contract';
