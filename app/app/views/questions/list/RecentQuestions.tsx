import type { ProfileRecord } from '@medq/core';
import { Button } from '@/app/components/buttons/Button';
import { Loaded } from '@/app/components/feedback/Loaded';
import { Section } from '@/app/components/layout/Section';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation } from '@/app/hooks/navigation';
import { ThreadRows, useThreadRows } from './ThreadRows';

const MOST_SHOWN = 3;

export function RecentQuestions({ record }: { record: ProfileRecord }) {
  const navigation = useAppNavigation();
  const query = useThreadRows(record.id);
  const seeAll = () => navigation.navigate('Tabs', { screen: 'Questions' });
  return (
    <Section
      title="Recent questions"
      action={
        (query.data?.length ?? 0) > MOST_SHOWN && (
          <Button label="See all" spokenLabel="See all questions" variant="plain" small onPress={seeAll} />
        )
      }
    >
      <Loaded query={query} what="your questions" hasOfflineNotice>
        {(rows) =>
          rows.length > 0 ? (
            <ThreadRows rows={rows.slice(0, MOST_SHOWN)} />
          ) : (
            <Text tone="muted">None yet. What you ask above is kept here.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
