export type MarketProblem =
  | { kind: 'keyRejected' }
  /** A bot filter in front of the provider refused the call, which says nothing about the key. */
  | { kind: 'blocked' }
  | { kind: 'rateLimited' }
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'cancelled' }
  | { kind: 'serverFault'; status: number }
  | { kind: 'badReply'; flaw: ReplyFlaw };

export type ReplyFlaw = 'broken' | 'empty' | 'html' | 'oversized' | 'short';

const FLAWS: Record<ReplyFlaw, string> = {
  broken: 'UEX sent a reply that could not be read.',
  empty: 'UEX sent an empty reply.',
  html: 'UEX sent a web page instead of data.',
  oversized: 'UEX sent a reply that is too large to be real.',
  short: 'UEX sent far less than usual.',
};

/** One sentence for the player that names the cause. */
export function describeProblem(problem: MarketProblem): string {
  switch (problem.kind) {
    case 'keyRejected':
      return 'UEX rejected this key.';
    case 'blocked':
      return 'The bot filter in front of UEX blocked the request. A VPN can cause this.';
    case 'rateLimited':
      return 'UEX is getting too many requests and asked for a pause.';
    case 'unreachable':
      return 'UEX could not be reached.';
    case 'timeout':
      return 'UEX took too long to answer.';
    case 'cancelled':
      return 'The request was cancelled.';
    case 'serverFault':
      return `UEX answered with an error (HTTP ${problem.status}).`;
    case 'badReply':
      return FLAWS[problem.flaw];
  }
}

/** Carries no request details, so the key cannot reach a log or the screen through it. */
export class MarketError extends Error {
  constructor(
    readonly problem: MarketProblem,
    /** The provider's name for the list that failed. */
    readonly resource?: string,
  ) {
    super(describeProblem(problem));
    this.name = 'MarketError';
  }
}

export const problemOf = (error: unknown): MarketProblem =>
  error instanceof MarketError ? error.problem : { kind: 'badReply', flaw: 'broken' };
