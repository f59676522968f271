import { pressText, type Size, type Tile } from '@companion/rules/controls';
import { memo, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Deck } from '@/lib/controls/deck';
import { TileFace } from './TileFace';
import { TouchPad } from './TouchPad';

interface LiveTileProps {
  tile: Tile;
  size: Size;
  deck: Deck;
  disabled: boolean;
}

const hintFor = (tile: Tile) =>
  [
    `${pressText(tile)}.`,
    tile.guarded && 'Guarded: activate once to arm it, and again to fire.',
    tile.mode === 'hold' && 'With a screen reader, activate it again to let go.',
  ]
    .filter(Boolean)
    .join(' ');

export const LiveTile = memo(function LiveTile({ tile, size, deck, disabled }: LiveTileProps) {
  const signal = useStore(deck.store, ({ signals }) => signals[tile.id]);
  // A tile that leaves the screen, as when the device is turned, never hears of the finger lifting.
  useEffect(() => () => deck.touchUp(tile.id), [deck, tile.id]);
  return (
    <TouchPad
      label={tile.label}
      hint={hintFor(tile)}
      testID={`tile-${tile.id}`}
      disabled={disabled}
      onDown={() => deck.touchDown(tile)}
      onUp={() => deck.touchUp(tile.id)}
      onActivate={() => deck.activate(tile)}
    >
      <TileFace tile={tile} size={size} signal={signal} greyed={disabled} />
    </TouchPad>
  );
});
