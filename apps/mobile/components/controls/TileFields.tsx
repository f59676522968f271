import { GROUP_LOOKS, TILE_GROUPS, TILE_ICONS, type TileForm } from '@companion/rules/controls';
import { PRESS_MS } from '@companion/shared/controls';
import { Labelled } from '@/components/forms/Labelled';
import { Toggle } from '@/components/forms/Toggle';
import { Choices } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { KeyCap } from './KeyCap';

const MODES = [
  { value: 'tap', label: 'Tap' },
  { value: 'hold', label: 'Hold' },
] as const;

const MODE_HINTS = {
  tap: 'The PC presses and releases the keys.',
  hold: 'The keys stay down for as long as your finger does.',
};

const DOUBLE_TAP_HINTS = {
  tap: 'One touch presses the key twice.',
  hold: 'One touch taps the key, and then holds it.',
};

const LENGTHS = Object.values(PRESS_MS).map((value): { value: number; label: string } => ({
  value,
  label: value === PRESS_MS.short ? 'Quick' : `${value / 1000} s`,
}));

export const GROUP_CHOICES = TILE_GROUPS.map((value) => ({
  value,
  label: GROUP_LOOKS[value].name,
}));

interface TileFieldsProps {
  tile: TileForm;
  /** What harm the keys would do, which makes the guard compulsory. */
  danger: string | null;
  onChange: (change: Partial<TileForm>) => void;
}

/** Everything about a tile but its label and keys. */
export function TileFields({ tile, danger, onChange }: TileFieldsProps) {
  return (
    <>
      <Labelled label="Action" hint={MODE_HINTS[tile.mode]}>
        <Choices
          label="Action"
          options={MODES}
          value={tile.mode}
          onChange={(mode) => onChange({ mode })}
        />
      </Labelled>
      {tile.mode === 'tap' && (
        <Labelled label="Length of the tap" hint="Some game actions need a long press.">
          <Choices
            label="Length of the tap"
            options={LENGTHS}
            value={tile.pressMs}
            onChange={(pressMs) => onChange({ pressMs })}
          />
        </Labelled>
      )}
      <Toggle
        label="Double tap"
        hint={DOUBLE_TAP_HINTS[tile.mode]}
        value={tile.doubleTap}
        onChange={(doubleTap) => onChange({ doubleTap })}
      />
      {danger ? (
        <Notice tone="warn" title="Always guarded" message={`These keys can ${danger}.`} />
      ) : (
        <Toggle
          label="Guard against a stray touch"
          hint="One touch arms the tile, and a second fires it."
          value={tile.guarded}
          onChange={(guarded) => onChange({ guarded })}
        />
      )}
      <Labelled label="Group">
        <Choices
          label="Group"
          options={GROUP_CHOICES}
          value={tile.group}
          onChange={(group) => onChange({ group })}
        />
      </Labelled>
      <Labelled label="Icon">
        <Row role="radiogroup" aria-label="Icon" wrap gap="xs">
          {TILE_ICONS.map((icon) => (
            <KeyCap
              key={icon}
              label={`${icon.replace(/-/g, ' ')} icon`}
              icon={icon}
              selected={icon === tile.icon}
              onPress={() => onChange({ icon })}
            />
          ))}
        </Row>
      </Labelled>
    </>
  );
}
