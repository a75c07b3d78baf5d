export * from './contract';
export { decodeDischarge } from './decode-discharge';
export * from './record-changes';
