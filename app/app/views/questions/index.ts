import type { Area } from '@/types/area';

export const questionsArea: Area = {};
