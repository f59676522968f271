import { useState } from 'react';
import { Chip, Chips } from '@/components/ui/Chip';
import { usePreference } from '@/lib/db/preferences';
import { changeOptions, RANKINGS } from '@/lib/trade/filters';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { useActiveOptions } from '@/lib/trade/useActiveOptions';
import { FilterSheet } from './FilterSheet';

/** The way into the filter sheet, and every option that is set, each removed by one tap. */
export function FilterBar({ routeCount }: { routeCount: number | undefined }) {
  const [open, setOpen] = useState(false);
  const [{ rankBy }] = usePreference(routeOptionsPreference);
  const active = useActiveOptions();
  return (
    <>
      <Chips>
        <Chip label="Filters" icon="options-outline" onPress={() => setOpen(true)} />
        {RANKINGS.slice(1).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={rankBy === value}
            onPress={() => changeOptions({ rankBy: rankBy === value ? 'profit' : value })}
          />
        ))}
        {active.map(({ label, remove }, at) => (
          <Chip key={at} label={label} removable onPress={remove} />
        ))}
      </Chips>
      {open && <FilterSheet routeCount={routeCount} onClose={() => setOpen(false)} />}
    </>
  );
}
