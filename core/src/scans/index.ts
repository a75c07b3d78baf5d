export * from './contract';
export * from './photo';
export { scannedMedicineSchema, type ScannedMedicine } from './scanned-medicine';
