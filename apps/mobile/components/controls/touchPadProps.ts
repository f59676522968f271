import type { ReactNode } from 'react';

export interface TouchPadProps {
  label: string;
  hint: string;
  disabled: boolean;
  testID: string;
  onDown(): void;
  /** May come without a matching `onDown`. */
  onUp(): void;
  /** A screen reader's activation, which has no down and up. */
  onActivate(): void;
  children: ReactNode;
}
