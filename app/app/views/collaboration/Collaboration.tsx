import { View } from 'react-native';
import { Card, Rail } from '@/app/components/cards/Card';
import { Loaded } from '@/app/components/feedback/Loaded';
import { EmptyState } from '@/app/components/feedback/States';
import { Screen } from '@/app/components/layout/Screen';
import { Text } from '@/app/components/text/Text';
import { PlacePicture } from '@/assets/PlacePicture';
import { usePublishedEntries } from '@/data/collaboration/queries';
import { ContactForm } from './ContactForm';

export function Collaboration() {
  return (
    <Screen title="Collaboration" subtitle="Partners and clinicians">
      <Loaded query={usePublishedEntries()} what="the entries">
        {(entries) =>
          entries.length > 0 ? (
            <View className="gap-item">
              {entries.map(({ id, title, body }) => (
                <Card key={id}>
                  <Text variant="heading" heading={2}>
                    {title}
                  </Text>
                  <Rail>
                    <Text selectable>{body}</Text>
                  </Rail>
                </Card>
              ))}
            </View>
          ) : (
            <EmptyState
              picture={<PlacePicture place="collaboration" size={96} />}
              title="No partners listed yet"
              message="If your clinic or pharmacy would like to be one, write below."
            />
          )
        }
      </Loaded>
      <ContactForm />
    </Screen>
  );
}
