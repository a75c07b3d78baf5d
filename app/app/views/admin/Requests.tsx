import { View } from 'react-native';
import { Card } from '@/app/components/cards/Card';
import { Loaded, OlderButton } from '@/app/components/feedback/Loaded';
import { EmptyState } from '@/app/components/feedback/States';
import { Screen } from '@/app/components/layout/Screen';
import { Text } from '@/app/components/text/Text';
import { shownTime } from '@/app/times';
import { PlacePicture } from '@/assets/PlacePicture';
import { useRequestsInfiniteQuery } from '@/data/admin/queries';

export function Requests() {
  const query = useRequestsInfiniteQuery();
  return (
    <Screen title="Collaboration requests" subtitle="Newest first. Answer by email.">
      <Loaded query={{ ...query, data: query.data?.pages.flat() }} what="the requests">
        {(requests) =>
          requests.length > 0 ? (
            <View className="gap-item">
              {requests.map(({ id, email, message, createdAt }) => (
                <Card key={id}>
                  <View>
                    <Text variant="strong" selectable>
                      {email}
                    </Text>
                    <Text variant="caption" tone="muted">
                      {shownTime(createdAt)}
                    </Text>
                  </View>
                  <Text selectable>{message}</Text>
                </Card>
              ))}
            </View>
          ) : (
            <EmptyState
              picture={<PlacePicture place="queue" />}
              title="No requests yet"
              message="Messages sent from the collaboration page arrive here."
            />
          )
        }
      </Loaded>
      <OlderButton query={query} />
    </Screen>
  );
}
