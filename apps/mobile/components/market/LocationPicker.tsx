import { locationText, shortName, type Atlas } from '@companion/market/atlas';
import { dotted } from '@companion/shared/format';
import type { Location, LocationKind } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Choices } from '@/components/ui/Chip';
import { atlasOf, useLocations } from '@/lib/market/hooks';
import { kindLabel } from '@/lib/nav/words';
import type { IconName } from '@/lib/theme/parts';
import { WaitingSheet } from './WaitingSheet';

export const LOCATION_ICONS: Record<LocationKind, IconName> = {
  terminal: 'storefront-outline',
  station: 'business-outline',
  moon: 'moon-outline',
  planet: 'planet-outline',
  system: 'sunny-outline',
};

const GROUPS: Record<LocationKind, string> = {
  terminal: 'Terminals',
  station: 'Places',
  moon: 'Bodies',
  planet: 'Bodies',
  system: 'Systems',
};
const KINDS = Object.keys(GROUPS) as LocationKind[];
const ALL = 'All';

export interface LocationFilter {
  /** Every kind unless given. Keep both stable between renders: a search index is built from them. */
  kinds?: readonly LocationKind[];
  accept?: (location: Location) => boolean;
}

interface LocationPickerProps extends LocationFilter {
  title: string;
  selectedId?: string | null;
  /** Under the search field, such as a row for "Anywhere" or one that takes the text as typed. */
  above?: (typed: string) => ReactNode;
  onPick: (location: Location) => unknown;
  onClose: () => void;
}

function LocationList({ atlas, ...props }: LocationPickerProps & { atlas: Atlas }) {
  const { title, kinds = KINDS, accept, selectedId, above, onPick, onClose } = props;
  const [group, setGroup] = useState(ALL);
  const offered = atlas.all.filter((each) => kinds.includes(each.kind) && (accept?.(each) ?? true));
  const items = offered.filter(({ kind }) => group === ALL || GROUPS[kind] === group);
  const groups = new Set(KINDS.filter((kind) => kinds.includes(kind)).map((kind) => GROUPS[kind]));

  return (
    <PickerSheet
      title={title}
      searchLabel="Search by name, body or system"
      items={sortedByName(items, shortName)}
      textOf={(location) => locationText(atlas, location)}
      keyOf={({ id }) => id}
      rowOf={(location) => ({
        title: shortName(location),
        detail: dotted(kindLabel(location), atlas.where(location.id)),
        icon: LOCATION_ICONS[location.kind],
        selected: location.id === selectedId,
      })}
      above={(typed) => (
        <>
          {groups.size > 1 && (
            <Choices
              scroll
              label="Kind of location"
              options={[ALL, ...groups].map((label) => ({ value: label, label }))}
              value={group}
              onChange={setGroup}
            />
          )}
          {above?.(typed)}
        </>
      )}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

/** Finds a location by its name or by any around it. Render it only while it is open. */
export function LocationPicker(props: LocationPickerProps) {
  const locations = useLocations();
  if (!locations.data) return <WaitingSheet {...props} list={locations} />;
  return <LocationList {...props} atlas={atlasOf(locations.data)} />;
}
