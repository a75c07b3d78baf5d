import type { Area } from '@/types/area';
import { Collaboration } from './Collaboration';

export const collaborationArea: Area = { screens: { Collaboration } };
