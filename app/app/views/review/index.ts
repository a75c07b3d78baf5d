import type { Area } from '@/types/area';

export const reviewArea: Area = {};
