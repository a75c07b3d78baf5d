import type { Area } from '@/types/area';

export const visitSummaryArea: Area = {};
