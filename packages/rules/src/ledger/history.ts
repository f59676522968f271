import type { ProfitAt } from './sums';

export type Period = 'day' | 'week' | 'month';

const BARS: Record<Period, number> = { day: 24, week: 7, month: 30 };
const HOUR = 3_600_000;

/** When each bar of a period begins, oldest first. Days follow the device's calendar. */
export function barStarts(period: Period, now: number): number[] {
  return Array.from({ length: BARS[period] }, (_, index) => {
    const back = BARS[period] - 1 - index;
    const date = new Date(now);
    if (period === 'day') {
      const intoHour = (date.getMinutes() * 60 + date.getSeconds()) * 1000 + date.getMilliseconds();
      return now - intoHour - back * HOUR;
    }
    return new Date(date.getFullYear(), date.getMonth(), date.getDate() - back).getTime();
  });
}

/** Sums sales into bars. Older sales are left out, and later ones fall into the last bar. */
export function profitOverTime(sales: readonly ProfitAt[], starts: readonly number[]): ProfitAt[] {
  const bars = starts.map((at) => ({ at, profit: 0 }));
  for (const sale of sales) {
    let index = bars.length - 1;
    while (index >= 0 && bars[index]!.at > sale.at) index--;
    if (index >= 0) bars[index]!.profit += sale.profit;
  }
  return bars;
}
