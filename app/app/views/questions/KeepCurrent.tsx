import { useLiveUpdates } from '@/data/live/use-live-updates';
import { useThreads } from '@/data/questions/queries';
import { useRecords } from '@/data/record/records';

function ThreadsOf({ profileId }: { profileId: string }) {
  useThreads(profileId);
  return null;
}

/** Holds the live connection, and keeps every profile's threads on the device for a start with no signal. */
export function KeepCurrent() {
  useLiveUpdates();
  return useRecords()?.map(({ id }) => <ThreadsOf key={id} profileId={id} />);
}
