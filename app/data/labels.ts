import type { LabelOutline, LabelSection, SearchHit } from '@medq/core';
import { api } from './api';

export const { useLabelSearchQuery, useLabelOutlineQuery, useLabelSectionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    labelSearch: build.query<SearchHit[], string>({ query: (q) => ({ url: '/labels', params: { q } }) }),
    labelOutline: build.query<LabelOutline, string>({
      query: (name) => ({ url: '/labels/for', params: { name } }),
    }),
    labelSection: build.query<LabelSection, { setId: string; section: string }>({
      query: ({ setId, section }) => ({
        url: `/labels/${encodeURIComponent(setId)}/sections/${encodeURIComponent(section)}`,
      }),
    }),
  }),
});
