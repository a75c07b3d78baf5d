import type { Area } from '@/types/area';

export const calculatorsArea: Area = {};
