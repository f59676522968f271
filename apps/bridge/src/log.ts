import { once } from 'node:events';
import pino from 'pino';

const MAX_BACKLOG_BYTES = 1 << 20;

/** Names and labels come from the app, and must not be able to steer the terminal or fake a line. */
export const printable = (text: string): string =>
  text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, ' ');

export interface Log {
  info(sentence: string): void;
  /** Says the same thing only once in a row, since a device that is turned away keeps trying. */
  warn(sentence: string): void;
  /** Lines shown as they are, with no time. */
  show(text: string): void;
  close(): Promise<unknown>;
}

export function openLog(): Log {
  // Selecting text in a Windows console blocks writes to it. A blocked bridge would leave keys down.
  const out = pino.destination({ dest: 1, sync: false, maxLength: MAX_BACKLOG_BYTES });
  out.on('error', () => undefined);
  const logger = pino(
    { base: null },
    {
      write(record) {
        const { time, level, msg } = JSON.parse(record) as pino.LogDescriptor;
        const mark = level >= pino.levels.values.warn! ? '!' : ' ';
        out.write(`${new Date(time).toTimeString().slice(0, 8)} ${mark} ${printable(msg)}\n`);
      },
    },
  );
  let lastWarning = '';

  return {
    info(sentence) {
      lastWarning = '';
      logger.info(sentence);
    },
    warn(sentence) {
      if (sentence !== lastWarning) logger.warn(sentence);
      lastWarning = sentence;
    },
    show: (text) => void out.write(`${text}\n`),
    close() {
      out.end();
      return once(out, 'close');
    },
  };
}
