import type { Area } from '@/types/area';

export const sideEffectsArea: Area = {};
