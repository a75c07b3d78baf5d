import { createResolver, type Knowledge } from '@medq/core';
import pack from '@medq/knowledge/pack';

let knowledge: Knowledge | undefined;

/** The pack that ships in the app, with its resolver. It has no labels: those are on the server. */
export const phoneKnowledge = (): Knowledge => (knowledge ??= { pack, resolver: createResolver(pack) });

export const useKnowledge = phoneKnowledge;
