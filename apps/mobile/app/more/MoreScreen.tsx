import { ItemRow } from '@/components/data/ItemRow';
import { Page } from '@/components/layout/Page';
import { Column } from '@/components/ui/Flex';
import { MORE_TABS, namesOf } from '@/lib/navigation/destinations';
import { go } from '@/lib/navigation/go';

export function MoreScreen() {
  return (
    <Page title="More">
      <Column gap="sm">
        {namesOf(MORE_TABS).map((name) => {
          const { label, icon, about } = MORE_TABS[name];
          return (
            <ItemRow
              key={name}
              title={label}
              detail={about}
              icon={icon}
              chevron
              onPress={() => go(name)}
            />
          );
        })}
      </Column>
    </Page>
  );
}
