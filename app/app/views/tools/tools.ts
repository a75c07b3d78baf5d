import type { ToolId } from '@/types/navigation';
import { gathered } from '../areas';

const DESCRIPTIONS: { id: ToolId; title: string; purpose: string }[] = [
  { id: 'interactions', title: 'Interaction check', purpose: 'See which medicines clash, and what to do.' },
  { id: 'schedule', title: 'Dosing schedule', purpose: 'Fit each dose around meals and sleep.' },
  { id: 'paediatric', title: 'Child dosing', purpose: 'A dose by weight, with its maximum.' },
  { id: 'audit', title: 'Medicine audit', purpose: 'From age 65: what to review with the doctor.' },
  { id: 'translation', title: 'Label translation', purpose: 'Read a pharmacy label in your language.' },
  { id: 'discharge', title: 'Discharge decoder', purpose: 'Hospital papers, in plain words.' },
  { id: 'side-effects', title: 'Side effect check', purpose: 'Expected, worth a call, or urgent?' },
  { id: 'visit-summary', title: 'Visit summary', purpose: 'One page to bring to the doctor.' },
];

const components = gathered('tools');

/** The tools in their order. One appears once an area provides it. */
export const TOOLS = DESCRIPTIONS.flatMap((tool) => {
  const Component = components[tool.id];
  return Component ? [{ ...tool, Component }] : [];
});

/** The position one step on, going round at either end. */
export const turned = (index: number, step: number) => (index + step + TOOLS.length) % TOOLS.length;
