import type { Area } from '@/types/area';

export const adminArea: Area = {};
