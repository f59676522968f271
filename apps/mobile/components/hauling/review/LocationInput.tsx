import { depotBody, placeMeanings } from '@companion/rules/contract-text';
import { standingDoubt } from '@companion/rules/hauling';
import type { StopForm } from '@companion/shared/contracts';
import { dotted } from '@companion/shared/format';
import type { Location } from '@companion/shared/market';
import { useState } from 'react';
import { FormText } from '@/components/forms/TextField';
import { LocationPicker } from '@/components/market/LocationPicker';
import { Chip, Chips } from '@/components/ui/Chip';
import { AS_TYPED, type ReviewForm } from '@/lib/hauling/reviewForm';
import { oncePer, useAtlas } from '@/lib/market/hooks';

const meaningsIn = oncePer(placeMeanings);

interface LocationInputProps {
  form: ReviewForm;
  at: `loads.${number}.stops.${number}`;
  stop: StopForm;
  label: string;
}

/** Takes any name, says where it is, and asks which place is meant where two have that name. */
export function LocationInput({ form, at, stop, label }: LocationInputProps) {
  const { control, setValue } = form;
  const [picking, setPicking] = useState(false);
  const atlas = useAtlas();
  const ids = stop.locationId
    ? [stop.locationId]
    : atlas && meaningsIn(atlas.all)(stop.locationName);
  const meant = atlas?.all.filter(({ id }) => ids?.includes(id)) ?? [];
  const ambiguous = meant.length > 1;
  const [place] = meant;
  const whereabouts = place
    ? dotted(place.name !== stop.locationName && place.name, atlas?.where(place.id))
    : stop.bodyName;

  function choose({ id, name }: Location) {
    setValue(`${at}.locationId`, id);
    setValue(`${at}.bodyName`, null);
    setValue(`${at}.locationDoubt`, null);
    setValue(`${at}.locationName`, name, AS_TYPED);
  }

  function typed(name: string) {
    setValue(`${at}.locationId`, null);
    // A corrected spelling stays on its body, and a name typed afresh does not.
    setValue(`${at}.bodyName`, depotBody(name) ?? (name.length > 1 ? stop.bodyName : null));
  }

  return (
    <>
      <FormText
        control={control}
        name={`${at}.locationName`}
        label={label}
        autoCapitalize="words"
        warning={
          standingDoubt(stop.locationDoubt, stop.locationName) ??
          (ambiguous ? 'Which one is meant?' : undefined)
        }
        hint={whereabouts ?? undefined}
        onChangeText={typed}
        button={
          atlas && {
            icon: 'search-outline',
            label: 'Find the location',
            onPress: () => setPicking(true),
          }
        }
      />
      {ambiguous && (
        <Chips>
          {meant.map((one) => (
            <Chip key={one.id} label={one.name} onPress={() => choose(one)} />
          ))}
        </Chips>
      )}
      {picking && (
        <LocationPicker
          title="Location"
          kinds={['station']}
          selectedId={stop.locationId}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
