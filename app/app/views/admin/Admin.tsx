import { Eye, Mail, Users } from 'react-native-feather';
import { Row, RowGroup } from '@/app/components/cards/Row';
import { Screen } from '@/app/components/layout/Screen';
import { Icon } from '@/app/components/text/Icon';
import { useAppNavigation } from '@/app/hooks/navigation';
import { Licenses } from './Licenses';

const PAGES = [
  { route: 'Entries', title: 'Collaboration entries', icon: Users },
  { route: 'Requests', title: 'Collaboration requests', icon: Mail },
  { route: 'AccessLog', title: 'Access log', icon: Eye },
] as const;

export function Admin() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Admin" back={false}>
      <RowGroup>
        {PAGES.map(({ route, title, icon }) => (
          <Row
            key={route}
            leading={<Icon glyph={icon} color="accent" />}
            title={title}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
      <Licenses />
    </Screen>
  );
}
