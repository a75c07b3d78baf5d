import { Plus } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Row, RowGroup } from '@/app/components/cards/Row';
import { Loaded } from '@/app/components/feedback/Loaded';
import { EmptyState } from '@/app/components/feedback/States';
import { Screen } from '@/app/components/layout/Screen';
import { useAppNavigation } from '@/app/hooks/navigation';
import { shownDate } from '@/app/wording';
import { PlacePicture } from '@/assets/PlacePicture';
import { useEntriesQuery } from '@/data/admin/queries';

export function Entries() {
  const navigation = useAppNavigation();
  const query = useEntriesQuery();
  return (
    <Screen
      title="Collaboration entries"
      footer={<Button label="Add entry" icon={Plus} onPress={() => navigation.navigate('EntryEditor', {})} />}
    >
      <Loaded query={query} what="the entries">
        {(entries) =>
          entries.length > 0 ? (
            <RowGroup>
              {entries.map((entry) => (
                <Row
                  key={entry.id}
                  title={entry.title}
                  detail={`Added ${shownDate(entry.createdAt)}`}
                  pills={[entry.published ? { label: 'Published', tone: 'tint' } : { label: 'Draft' }]}
                  onPress={() => navigation.navigate('EntryEditor', { entry })}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              picture={<PlacePicture place="collaboration" />}
              title="No entries yet"
              message="Add a partner or a clinician. Everyone sees it once it is published."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
