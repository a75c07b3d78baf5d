import type {
  AccessRecord,
  CollaborationEntry,
  ListedCollabRequest,
  ListedPharmacist,
  NewCollaborationEntry,
} from '@medq/core';
import { api } from '../api';
import { pagedBy } from '../pages';

const ENTRIES = '/admin/collab-entries';

const pageOf =
  (url: string) =>
  ({ pageParam }: { pageParam: string }) => ({ url, params: { before: pageParam || undefined } });

export const {
  usePharmacistsQuery,
  useChangeLicenseMutation,
  useEntriesQuery,
  useAddEntryMutation,
  useEditEntryMutation,
  useDeleteEntryMutation,
  useRequestsInfiniteQuery,
  useAccessLogInfiniteQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Pharmacists', 'Entries'] }).injectEndpoints({
  endpoints: (build) => ({
    pharmacists: build.query<ListedPharmacist[], void>({
      query: () => ({ url: '/admin/pharmacists' }),
      providesTags: ['Pharmacists'],
    }),
    changeLicense: build.mutation<unknown, { userId: string; action: 'verify' | 'revoke' }>({
      query: ({ userId, action }) => ({
        method: 'POST',
        url: `/admin/pharmacists/${userId}/${action}`,
        data: {},
      }),
      invalidatesTags: ['Pharmacists'],
    }),
    entries: build.query<CollaborationEntry[], void>({
      query: () => ({ url: ENTRIES }),
      providesTags: ['Entries'],
      keepUnusedDataFor: 0,
    }),
    addEntry: build.mutation<unknown, NewCollaborationEntry>({
      query: (data) => ({ method: 'POST', url: ENTRIES, data }),
      invalidatesTags: ['Entries'],
    }),
    editEntry: build.mutation<unknown, NewCollaborationEntry & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `${ENTRIES}/${id}`, data }),
      invalidatesTags: ['Entries'],
    }),
    deleteEntry: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `${ENTRIES}/${id}` }),
      invalidatesTags: ['Entries'],
    }),
    requests: build.infiniteQuery<ListedCollabRequest[], void, string>({
      ...pagedBy<ListedCollabRequest>(),
      query: pageOf('/admin/collab-requests'),
      keepUnusedDataFor: 0,
    }),
    accessLog: build.infiniteQuery<AccessRecord[], void, string>({
      ...pagedBy<AccessRecord>(),
      query: pageOf('/admin/access-log'),
      keepUnusedDataFor: 0,
    }),
  }),
});
