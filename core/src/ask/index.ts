export { composeAnswer, CONFIDENT, type ComposedAnswer } from './answer';
export { readQuestion } from './reading/read-question';
export type { LabelLibrary, ReadQuestion } from './types';
