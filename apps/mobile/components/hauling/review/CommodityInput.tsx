import { standingDoubt } from '@companion/rules/hauling';
import type { LoadForm } from '@companion/shared/contracts';
import { useState } from 'react';
import { FormText } from '@/components/forms/TextField';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { AS_TYPED, type ReviewForm } from '@/lib/hauling/reviewForm';
import { useCommodities } from '@/lib/market/hooks';

interface CommodityInputProps {
  form: ReviewForm;
  at: `loads.${number}`;
  load: LoadForm;
}

export function CommodityInput({ form: { control, setValue }, at, load }: CommodityInputProps) {
  const [picking, setPicking] = useState(false);
  const commodities = useCommodities();
  return (
    <>
      <FormText
        control={control}
        name={`${at}.commodityName`}
        label="Commodity"
        autoCapitalize="words"
        warning={standingDoubt(load.commodityDoubt, load.commodityName)}
        onChangeText={() => setValue(`${at}.commodityId`, null)}
        button={
          commodities && {
            icon: 'search-outline',
            label: 'Find the commodity',
            onPress: () => setPicking(true),
          }
        }
      />
      {picking && (
        <CommodityPicker
          title="Commodity"
          selectedId={load.commodityId}
          onPick={({ id, name }) => {
            setValue(`${at}.commodityId`, id);
            setValue(`${at}.commodityDoubt`, null);
            setValue(`${at}.commodityName`, name, AS_TYPED);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
