import { optionalAmount } from '@companion/shared/amount';
import { NumberSetting } from '@/components/forms/NumberField';
import { usePreference } from '@/lib/db/preferences';
import { budgetPreference } from '@/lib/trade/preferences';

const schema = optionalAmount({ whole: true });

export function BudgetField() {
  const [budget, setBudget] = usePreference(budgetPreference);
  return (
    <NumberSetting
      label="Budget"
      placeholder="Unlimited"
      scales
      selectTextOnFocus
      schema={schema}
      value={budget}
      onChange={setBudget}
    />
  );
}
