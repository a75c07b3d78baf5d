import { citationSchema, labelOutlineSchema, labelSearchQuerySchema, labelSectionSchema } from '@medq/core';
import { labelSearchHitSchema, labelSectionTitle, searchLabel } from '@medq/core';
import type { LabelSearchHit, Recognised } from '@medq/core';
import { z } from 'zod';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';

const config = { access: 'signedIn' } as const;
const setIdParams = z.object({ setId: z.guid() });

export const labelRoutes: Routes = async (app, { labels }) => {
  const labelOf = ({ product, displayName, type, form }: Recognised) =>
    labels.find(product, { name: displayName, type, form });

  async function opened(setId: string) {
    const label = await labels.open(setId);
    if (!label) throw notFound('label');
    return label;
  }

  app.get(
    '/labels',
    {
      config,
      schema: {
        summary: 'Medicines for a name being typed, best first',
        querystring: labelSearchQuerySchema,
        response: { 200: z.array(labelSearchHitSchema) },
      },
      // It answers every keystroke, and its rows come straight from the resolver, so they are not validated again.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ query }): Promise<LabelSearchHit[]> =>
      labels
        .knowledge()
        .resolver.search(query.q, query.limit)
        .map((hit) => ({ setId: labelOf(hit)?.setId ?? null, brandName: hit.displayName, ...hit })),
  );

  app.get(
    '/labels/for',
    {
      config,
      schema: {
        summary: 'The label for a medicine’s name, and the sections that it has',
        querystring: z.object({ name: labelSearchQuerySchema.shape.q }),
        response: { 200: labelOutlineSchema },
      },
    },
    async ({ query }) => {
      const resolution = labels.knowledge().resolver.resolve(query.name);
      const match = resolution.status === 'recognised' ? labelOf(resolution) : undefined;
      const sections = (match && (await labels.open(match.setId))?.sections) ?? [];
      return {
        label: match ?? null,
        sections: sections.map((section) => ({ section, title: labelSectionTitle(section) })),
      };
    },
  );

  app.get(
    '/labels/:setId/sections/:section',
    {
      config,
      schema: {
        summary: 'One section of a label',
        params: setIdParams.extend({ section: z.string().max(100) }),
        response: { 200: labelSectionSchema },
      },
    },
    async ({ params: { setId, section } }) => {
      const label = await opened(setId);
      if (!label.sections.includes(section)) throw notFound('section');
      return {
        label: label.info,
        section,
        title: labelSectionTitle(section),
        text: label.text(section),
        passages: [...label.passages(section)],
        tables: label.tables(section),
      };
    },
  );

  app.get(
    '/labels/:setId/passages',
    {
      config,
      schema: {
        summary: 'The passages of a label that hold some words, best first',
        params: setIdParams,
        querystring: labelSearchQuerySchema,
        response: { 200: z.array(citationSchema) },
      },
    },
    async ({ params, query }) => {
      const label = await opened(params.setId);
      return searchLabel(label, query.q).slice(0, query.limit).map(label.cite);
    },
  );
};
