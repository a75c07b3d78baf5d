import { Fragment } from 'react';
import { View } from 'react-native';
import { Camera, Search } from 'react-native-feather';
import { IconButton } from '@/app/components/buttons/IconButton';
import { Touchable } from '@/app/components/buttons/Touchable';
import { EmergencyBanner } from '@/app/components/feedback/EmergencyBanner';
import { OutboxNotice } from '@/app/components/feedback/OutboxNotice';
import { Body } from '@/app/components/layout/Body';
import { Frame } from '@/app/components/layout/Screen';
import { NoProfile } from '@/app/components/profile/NoProfile';
import { ProfileSwitcher } from '@/app/components/profile/ProfileSwitcher';
import { Icon } from '@/app/components/text/Icon';
import { Text } from '@/app/components/text/Text';
import { Wordmark } from '@/app/components/text/Wordmark';
import { useAppNavigation } from '@/app/hooks/navigation';
import { useActiveRecord } from '@/data/record/records';
import { AREAS } from '../areas';
import { ToolCarousel } from './ToolCarousel';

function AskBox() {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row gap-item">
      <Touchable
        label="Ask about a medicine"
        onPress={() => navigation.navigate('Ask')}
        className="flex-1 flex-row items-center gap-item rounded-search bg-tint px-inset py-[13px]"
      >
        <Icon glyph={Search} color="accent" />
        <Text tone="accent" className="flex-1">
          Ask about a medicine
        </Text>
      </Touchable>
      <IconButton
        label="Photograph a label"
        icon={Camera}
        color="coal"
        onPress={() => navigation.navigate('Tool', { id: 'translation' })}
        className="w-[50px] rounded-search bg-lime"
      />
    </View>
  );
}

export function Home() {
  const record = useActiveRecord();
  return (
    <Frame>
      <Body>
        <View role="heading" aria-level={1} className="pt-item">
          <Wordmark />
        </View>
        {record && (
          <ProfileSwitcher record={record} greeting={record.isDependant ? 'Caring for' : 'Hello,'} />
        )}
        <EmergencyBanner />
        <OutboxNotice profileId={record?.id} />
        {record ? (
          <Fragment key={record.id}>
            <AskBox />
            <ToolCarousel record={record} />
            {AREAS.map(
              ({ HomeSection }, index) => HomeSection && <HomeSection key={index} record={record} />,
            )}
          </Fragment>
        ) : (
          <NoProfile />
        )}
      </Body>
    </Frame>
  );
}
