import { answer, replyBody, rowsOf } from '@companion/testing/provider-files';
import { smallMarket } from '@companion/testing/provider-market';
import { uexAdapter } from '../adapter';
import { openReply } from '../reply';

export const adapterOver = (files) =>
  uexAdapter(async (resource, params) => openReply(resource, 200, answer(files, resource, params)));

/** The small market with one list changed. */
export function withRows(resource, change, files = smallMarket()) {
  const body = replyBody(change(rowsOf(files, resource)));
  return adapterOver((asked) => (asked === resource ? body : files(asked)));
}

export const problemFrom = (call) =>
  call.then(
    () => 'no problem',
    (error) => error.problem,
  );
