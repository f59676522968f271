/** Grounds for a destination's letter, far apart in hue. Each carries `ON_MARK` in both schemes. */
export const MARK_COLORS = [
  '#90CAF9',
  '#FFB74D',
  '#CE93D8',
  '#80CBC4',
  '#F48FB1',
  '#DCE775',
  '#BCAAA4',
  '#9FA8DA',
] as const;

export const ON_MARK = '#111827';
