import type { Area } from '@/types/area';
import { InteractionCheck } from './InteractionCheck';
import { LabelSectionScreen } from './LabelSectionScreen';

export const interactionsArea: Area = {
  tools: { interactions: InteractionCheck },
  screens: { LabelSection: LabelSectionScreen },
};
