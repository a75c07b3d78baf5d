import type { ListedThread } from '@medq/core';
import { api } from '@/data/api';
import { useCached } from '@/data/hooks';
import { profileKey } from '@/data/record/records';

const threadsKey = (profileId: string) => profileKey(profileId, 'threads');

const { useRecentQuestionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    recentQuestions: build.query<ListedThread[], string>({
      query: (profileId) => ({ url: '/questions', params: { profileId }, cacheAs: threadsKey(profileId) }),
    }),
  }),
});

/** The profile's questions as saved on this device, refreshed when there is a signal. Undefined if never loaded. */
export function useRecentQuestions(profileId: string) {
  useRecentQuestionsQuery(profileId, { refetchOnMountOrArgChange: true });
  return useCached<ListedThread[]>(threadsKey(profileId));
}
