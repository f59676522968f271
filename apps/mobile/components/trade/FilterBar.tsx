import { memo, useState } from 'react';
import { Chip, Chips } from '@/components/ui/Chip';
import { usePreference } from '@/lib/db/preferences';
import { useAtlas, useCommodities } from '@/lib/market/hooks';
import { activeOptions, changeOptions } from '@/lib/trade/filters';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { FilterSheet } from './FilterSheet';

/** The way into the filter sheet, and every option that is set, each removed by one tap. */
export const FilterBar = memo(function FilterBar({
  routeCount,
}: {
  routeCount: number | undefined;
}) {
  const [open, setOpen] = useState(false);
  const [options] = usePreference(routeOptionsPreference);
  const atlas = useAtlas();
  const commodities = useCommodities();
  const active = activeOptions(options, {
    avoidLocationIds: (id) => atlas?.name(id) ?? '',
    avoidCommodityIds: (id) => commodities?.name(id) ?? '',
  });
  const perHour = options.rankBy === 'profitPerHour';
  return (
    <>
      <Chips>
        <Chip label="Filters" icon="options-outline" onPress={() => setOpen(true)} />
        <Chip
          label="Best per hour"
          icon="speedometer-outline"
          selected={perHour}
          onPress={() => changeOptions({ rankBy: perHour ? 'profit' : 'profitPerHour' })}
        />
        {active.map(({ key, label, without }) => (
          <Chip key={key} label={label} removable onPress={() => changeOptions(without)} />
        ))}
      </Chips>
      {open && (
        <FilterSheet active={active} routeCount={routeCount} onClose={() => setOpen(false)} />
      )}
    </>
  );
});
