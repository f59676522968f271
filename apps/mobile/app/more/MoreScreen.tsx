import { ItemRow } from '@/components/data/ItemRow';
import { Page } from '@/components/layout/Page';
import { Column } from '@/components/ui/Flex';
import { MORE_TABS, namesOf } from '@/lib/navigation/destinations';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

export function MoreScreen() {
  const openTab = useOpenTab();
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
              onPress={() => openTab(name)}
            />
          );
        })}
      </Column>
    </Page>
  );
}
