import type { CollaborationEntry, NewCollabRequest } from '@medq/core';
import { api } from '../api';
import { useCached } from '../hooks';
import { callApi } from '../http';
import { defineImmediateKind } from '../outbox/immediate';

const ENTRIES = 'collaboration-entries';

const { usePublishedEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    publishedEntries: build.query<CollaborationEntry[], void>({
      query: () => ({ url: '/collab-entries', cacheAs: ENTRIES }),
    }),
  }),
});

export function usePublishedEntries() {
  const { error, refetch } = usePublishedEntriesQuery(undefined, { refetchOnMountOrArgChange: true });
  return { data: useCached<CollaborationEntry[]>(ENTRIES), error, refetch };
}

const outbox = defineImmediateKind<NewCollabRequest>('collaboration-request', (data) =>
  callApi({ method: 'POST', url: '/collab-requests', data }),
);

export const sendCollabRequest = (request: Required<NewCollabRequest>) =>
  outbox.submit({ id: request.id, label: 'Collaboration request', payload: request });

export const selectUnsentRequests = outbox.selectItems;
