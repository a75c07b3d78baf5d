import type { Area } from '@/types/area';

export const interactionsArea: Area = {};
