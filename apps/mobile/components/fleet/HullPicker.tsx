import { hullText, sortedHulls } from '@companion/market/hull-search';
import { scu } from '@companion/shared/format';
import type { Hull } from '@companion/shared/market';
import { useState } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { WaitingSheet } from '@/components/market/WaitingSheet';
import { Choices } from '@/components/ui/Chip';
import { crewAndHardpoints, hullPills } from '@/lib/fleet/words';
import { useHulls } from '@/lib/market/hooks';

const FILTERS = {
  All: () => true,
  Cargo: (hull: Hull) => hull.category === 'ship' && !hull.concept && hull.cargoScu >= 1,
  Ground: (hull: Hull) => hull.category === 'ground',
  Concept: (hull: Hull) => hull.concept,
};
type Filter = keyof typeof FILTERS;
const OPTIONS = (Object.keys(FILTERS) as Filter[]).map((label) => ({ value: label, label }));

/** Render it only while it is open. */
export function HullPicker(props: { onPick: (hull: Hull) => unknown; onClose: () => void }) {
  const hulls = useHulls();
  const [filter, setFilter] = useState<Filter>('All');
  const sheet = { ...props, title: 'Add a ship' };
  if (!hulls.data) return <WaitingSheet {...sheet} list={hulls} />;
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search by ship or maker"
      items={sortedHulls(hulls.data.filter(FILTERS[filter]))}
      textOf={hullText}
      keyOf={({ id }) => id}
      rowOf={(hull) => ({
        title: hull.name,
        subtitle: hull.maker,
        detail: crewAndHardpoints(hull),
        figure: scu(hull.cargoScu),
        pills: hullPills(hull),
      })}
      above={() => (
        <Choices
          scroll
          label="Kind of hull"
          options={OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      )}
    />
  );
}
