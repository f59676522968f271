import type { Binding } from '@companion/shared/controls';
import { basicUpdate } from '@companion/shared/journal-basic';
import { featuresOf, type Feature } from '../features';
import type { BridgeMessage } from '../messages';

/** A message of the bridge's, with no more in it than an app that `understands` so much knows. */
export function reduceFor(message: BridgeMessage, understands: readonly string[]): BridgeMessage {
  const knows = (feature: Feature) => understands.includes(feature);

  if (message.type === 'journal' && !knows('journal-details')) {
    return { ...message, update: basicUpdate(message.update) };
  }
  if (message.type === 'refused' && message.refusal.cause === 'elevated' && !knows('elevation')) {
    return { ...message, refusal: { cause: 'not-sent' } };
  }
  if (message.type === 'bindings' && message.report.status === 'read') {
    const bindings = message.report.bindings.map((binding): Binding =>
      featuresOf(binding).every(knows)
        ? binding
        : { action: binding.action, keys: [], problem: 'unsendable', activation: null },
    );
    return { ...message, report: { status: 'read', bindings } };
  }
  return message;
}
