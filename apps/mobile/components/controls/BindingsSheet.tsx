import { pressText, type BindingChange, type Tile } from '@companion/rules/controls';
import { counted } from '@companion/shared/format';
import { useState } from 'react';
import { Toggle } from '@/components/forms/Toggle';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useBindingChanges, useSettleChanges } from '@/lib/controls/bindings';

const PROBLEMS = {
  unbound: 'no key. Bind this in the game first.',
  unsendable: 'not a key that tiles can send. Bind it to one in the game first.',
};

function changeText({ before, after, problem }: BindingChange): string {
  const old = before.keys.length > 0 ? pressText(before) : 'No key';
  return `${old} → ${problem ? PROBLEMS[problem] : pressText(after)}`;
}

/** Shows how the built-in tiles would change to match the game, and applies the chosen changes. */
export function BindingsSheet({ tiles, onClose }: { tiles: readonly Tile[]; onClose: () => void }) {
  const current = useBindingChanges(tiles);
  const settleChanges = useSettleChanges();
  // What is applied is what was shown, even if the game's file changes meanwhile.
  const [changes] = useState(current.changes);
  const [declined, setDeclined] = useState(() => changes.filter(current.isDeclined));
  const accepted = changes.filter((change) => !declined.includes(change));

  const settle = async (...choice: Parameters<typeof settleChanges>) =>
    (await settleChanges(...choice)) && onClose();

  return (
    <Sheet
      title="Match your game’s keys"
      onClose={onClose}
      footer={
        <>
          <Button label="Keep mine" mode="contained-tonal" onPress={() => settle([], changes)} />
          <Button
            label={`Update ${counted(accepted.length, 'tile')}`}
            disabled={accepted.length === 0}
            onPress={() => settle(accepted, declined)}
            grow
          />
        </>
      }
    >
      <Text tone="muted">
        The bridge read your key bindings from the game. These tiles press something else now.
      </Text>
      <Column gap="sm">
        {changes.map((change) => (
          <Toggle
            key={change.before.id}
            label={change.before.label}
            hint={changeText(change)}
            value={!declined.includes(change)}
            onChange={(on) =>
              setDeclined(on ? declined.filter((each) => each !== change) : [...declined, change])
            }
          />
        ))}
      </Column>
    </Sheet>
  );
}
