import { type Glyph, Icon } from '@/app/components/text/Icon';
import { useAppNavigation } from '@/app/hooks/navigation';
import type { Routes } from '@/types/navigation';
import { Row, RowGroup } from './Row';

/** The screens that open without parameters. */
type Page = { [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never }[keyof Routes];

export function PageLinks({ pages }: { pages: readonly { route: Page; title: string; icon: Glyph }[] }) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {pages.map(({ route, title, icon }) => (
        <Row
          key={route}
          leading={<Icon glyph={icon} color="accent" />}
          title={title}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}
