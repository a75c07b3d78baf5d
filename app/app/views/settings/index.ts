import type { Area } from '@/types/area';
import { Settings } from './Settings';

export const settingsArea: Area = { tabs: { Settings } };
