import type { Citation, QueueItem, ReplyRequest, Thread } from '@medq/core';
import { api } from '../api';

const changed = (id: string) => ['Queue' as const, { type: 'Review' as const, id }];

/** Patients' data is never stored on a pharmacist's device, and leaves its memory with the screen that showed it. */
export const reviewApi = api.enhanceEndpoints({ addTagTypes: ['Queue', 'Review'] }).injectEndpoints({
  endpoints: (build) => ({
    queue: build.query<QueueItem[], void>({
      query: () => ({ url: '/queue' }),
      providesTags: ['Queue'],
      keepUnusedDataFor: 0,
    }),
    review: build.query<Thread, string>({
      query: (id) => ({ url: `/questions/${id}` }),
      providesTags: (_thread, _error, id) => [{ type: 'Review', id }],
      keepUnusedDataFor: 0,
    }),
    changeClaim: build.mutation<Thread, { questionId: string; action: 'claim' | 'release' }>({
      query: ({ questionId, action }) => ({
        method: 'POST',
        url: `/questions/${questionId}/${action}`,
        data: {},
      }),
      invalidatesTags: (_thread, _error, { questionId }) => changed(questionId),
    }),
    reply: build.mutation<Thread, ReplyRequest & { questionId: string }>({
      query: ({ questionId, ...data }) => ({ method: 'POST', url: `/questions/${questionId}/reply`, data }),
      invalidatesTags: (_thread, _error, { questionId }) => changed(questionId),
    }),
    passages: build.query<Citation[], { setId: string; q: string }>({
      query: ({ setId, q }) => ({ url: `/labels/${encodeURIComponent(setId)}/passages`, params: { q } }),
    }),
  }),
});

export const { useQueueQuery, useReviewQuery, useChangeClaimMutation, useReplyMutation, usePassagesQuery } =
  reviewApi;
