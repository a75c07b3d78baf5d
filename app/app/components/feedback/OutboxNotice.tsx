import { UploadCloud } from 'react-native-feather';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/data/hooks';
import { retryItem } from '@/data/outbox/flush';
import { isPending, itemRemoved } from '@/data/outbox/slice';
import { useRecords } from '@/data/record/records';
import { countOf } from '../../wording';
import { Button } from '../buttons/Button';
import { Wrap } from '../buttons/Chip';
import { Notice } from './Notice';
import { OfflineNotice, SAVED_FOR_LATER } from './States';

/** One profile's unsent writes: how many wait, and each that the server refused, with its reason. */
export function OutboxNotice({ profileId }: { profileId?: string }) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { items, isStored } = useAppSelector((state) => state.outbox);
  const others = (useRecords() ?? []).map(({ id }) => id).filter((id) => id !== profileId);
  // An item whose profile was refused or deleted has nowhere else to show.
  const own = items.filter((item) => !others.includes(item.profileId ?? ''));
  const waiting = own.filter(isPending).length;

  return (
    <>
      {!isStored && items.length > 0 && (
        <Notice
          tone="major"
          title="This device could not store your changes"
          message="Its storage may be full. Keep the app open until they are sent."
        />
      )}
      {waiting === 0 && <OfflineNotice />}
      {waiting > 0 && !isOnline && (
        <Notice
          icon={UploadCloud}
          title={SAVED_FOR_LATER}
          message={`${countOf(waiting, 'item')} will be sent when you reconnect.`}
        />
      )}
      {own.map(
        ({ id, label, state }) =>
          state.status === 'refused' && (
            <Notice key={id} tone="major" title={`Not saved: ${label}`} message={state.reason}>
              <Wrap>
                <Button
                  label="Try again"
                  spokenLabel={`Try again: ${label}`}
                  variant="outline"
                  small
                  onPress={() => dispatch(retryItem(id))}
                />
                <Button
                  label="Discard"
                  spokenLabel={`Discard: ${label}`}
                  variant="outline"
                  small
                  onPress={() => dispatch(itemRemoved(id))}
                />
              </Wrap>
            </Notice>
          ),
      )}
    </>
  );
}
