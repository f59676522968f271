import type { ScanReader } from '@companion/shared/scan';

/** For tests: whatever the picture, it reads this text. */
export const fixedReader = (text: string): ScanReader => ({
  async read(_picture, { onProgress } = {}) {
    onProgress?.(1);
    return text;
  },
});
