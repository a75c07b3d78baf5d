import type { Area } from '@/types/area';
import { SideEffectTool } from './SideEffectTool';

export const sideEffectsArea: Area = { tools: { 'side-effects': SideEffectTool } };
