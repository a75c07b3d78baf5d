import type { Area } from '@/types/area';

export const collaborationArea: Area = {};
