import { Eye, Mail, Users } from 'react-native-feather';
import { PageLinks } from '@/app/components/cards/PageLinks';
import { Screen } from '@/app/components/layout/Screen';
import { Licenses } from './Licenses';

const PAGES = [
  { route: 'Entries', title: 'Collaboration entries', icon: Users },
  { route: 'Requests', title: 'Collaboration requests', icon: Mail },
  { route: 'AccessLog', title: 'Access log', icon: Eye },
] as const;

export function Admin() {
  return (
    <Screen title="Admin" back={false}>
      <PageLinks pages={PAGES} />
      <Licenses />
    </Screen>
  );
}
