import type { Area } from '@/types/area';

export const recordArea: Area = {};
