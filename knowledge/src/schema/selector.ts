import { strengthSchema, type Strength } from './common';

export interface SelectorTerm {
  id: string;
  atLeast: Strength;
  excluded: boolean;
}

/** Splits a selector (see `selectorSchema`) into the terms that must all hold. */
export function parseSelector(selector: string): SelectorTerm[] {
  return selector.split('&').map((part) => {
    const term = part.trim();
    const excluded = term.startsWith('!');
    const [id = '', atLeast = 'weak'] = term.slice(excluded ? 1 : 0).split(':');
    return { id, atLeast: strengthSchema.parse(atLeast), excluded };
  });
}
