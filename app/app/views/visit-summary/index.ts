import type { Area } from '@/types/area';
import { VisitSummaryTool } from './VisitSummaryTool';

export const visitSummaryArea: Area = { tools: { 'visit-summary': VisitSummaryTool } };
