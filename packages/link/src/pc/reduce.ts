import { basicUpdate } from '@companion/shared/journal-basic';
import type { Feature } from '../features';
import type { BridgeMessage } from '../messages';

/** A message of the bridge's, with no more in it than an app that `understands` so much knows. */
export function reduceFor(message: BridgeMessage, understands: readonly string[]): BridgeMessage {
  const knows = (feature: Feature) => understands.includes(feature);
  switch (message.type) {
    case 'journal':
      return knows('journal-details')
        ? message
        : { ...message, update: basicUpdate(message.update) };
    default:
      return message;
  }
}
