import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';

/** Ends the output with one plain line: "N passed, N failed". */
export default class Tally implements Reporter {
  private suite?: Suite;

  onBegin(_config: FullConfig, suite: Suite): void {
    this.suite = suite;
  }

  async onExit(): Promise<void> {
    const outcomes = this.suite?.allTests().map((test) => test.outcome()) ?? [];
    const count = (wanted: string) => outcomes.filter((outcome) => outcome === wanted).length;
    const [passed, flaky, skipped] = [count('expected'), count('flaky'), count('skipped')];
    const failed = outcomes.length - passed - flaky - skipped;
    if (flaky > 0) console.log(`${flaky} flaky: passed only on a retry, and not counted below`);
    console.log(`${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`);
  }
}
