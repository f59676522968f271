import type { Tile } from '@companion/rules/controls';
import { counted } from '@companion/shared/format';
import { useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useBindingChanges, useBindingsReport } from '@/lib/controls/bindings';
import { BindingsSheet } from './BindingsSheet';

function StatusNotice({ differing, onReview }: { differing: number; onReview: () => void }) {
  const report = useBindingsReport();
  if (!report) {
    return <Notice tone="neutral" title="Connect the bridge to match tiles to your own bindings" />;
  }
  if (report.status === 'not-found') {
    const message = 'It looks beside Game.log. Until then, tiles keep the keys shown here.';
    return <Notice tone="neutral" title="The bridge found no key bindings" message={message} />;
  }
  if (report.status === 'unreadable') {
    return <Notice tone="warn" title="Your bindings could not be read" message={report.reason} />;
  }
  if (differing === 0) return <Notice tone="good" title="The tiles match your game’s bindings" />;
  return (
    <Notice
      title={`Your game uses other keys for ${counted(differing, 'tile')}`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}

/** Whether the built-in tiles match the player's bindings, with a way to make them. */
export function BindingsStatus({ tiles }: { tiles: readonly Tile[] }) {
  const { changes } = useBindingChanges(tiles);
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      <StatusNotice differing={changes.length} onReview={() => setReviewing(true)} />
      {reviewing && <BindingsSheet tiles={tiles} onClose={() => setReviewing(false)} />}
    </>
  );
}
