import type { Area } from '@/types/area';

export const scansArea: Area = {};
