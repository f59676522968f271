import { optionalAmount } from '@companion/shared/amount';
import { figure } from '@companion/shared/format';
import { useState } from 'react';
import { TextField } from '@/components/forms/TextField';
import { usePreference } from '@/lib/db/preferences';
import { budgetPreference } from '@/lib/trade/preferences';

const rule = optionalAmount({ whole: true });

/** Text that is no amount shows its error, and leaves the last good budget in force. */
export function BudgetField() {
  const [budget, setBudget] = usePreference(budgetPreference);
  const [typed, setTyped] = useState<{ text: string; budget: number | null; error?: string }>();
  const draft = typed?.budget === budget ? typed : undefined;

  function change(text: string) {
    const { success, data, error } = rule.safeParse(text);
    setTyped({ text, budget: success ? data : budget, error: error?.issues[0]?.message });
    if (success && data !== budget) void setBudget(data);
  }

  return (
    <TextField
      label="Budget"
      placeholder="Unlimited"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={draft?.text ?? (budget === null ? '' : figure(budget))}
      error={draft?.error}
      onChangeText={change}
      onBlur={() => draft?.error || setTyped(undefined)}
    />
  );
}
