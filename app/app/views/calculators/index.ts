import type { Area } from '@/types/area';
import { AuditTool } from './audit/AuditTool';
import { ChildDosingTool } from './paediatric/ChildDosingTool';
import { CalendarReminder } from './schedule/CalendarReminder';
import { ScheduleTool } from './schedule/ScheduleTool';

export const calculatorsArea: Area = {
  tools: { schedule: ScheduleTool, paediatric: ChildDosingTool, audit: AuditTool },
  HomeSection: CalendarReminder,
};
