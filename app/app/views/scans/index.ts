import type { Area } from '@/types/area';
import { DischargeTool } from './DischargeTool';
import { LabelTool } from './LabelTool';

export const scansArea: Area = { tools: { translation: LabelTool, discharge: DischargeTool } };
