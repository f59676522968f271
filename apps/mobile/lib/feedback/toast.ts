import { create } from 'zustand';
import { explainFailure } from '@/lib/db/problems';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; run: () => unknown };
  failure?: boolean;
}

/** `clearance` is the height of what the page in front has at its foot, which a toast must not cover. */
export const useToast = create(() => ({ toast: null as Toast | null, clearance: 0 }));

let lastId = 0;

/** Shows one line at the foot of the screen, in place of any earlier one. */
export function announce(message: string, more: Pick<Toast, 'action' | 'failure'> = {}): void {
  useToast.setState({ toast: { id: ++lastId, message, ...more } });
}

export const announceWithUndo = (message: string, undo: () => unknown): void =>
  announce(message, { action: { label: 'Undo', run: undo } });

export const reportFailure = (error: unknown): void =>
  announce(explainFailure(error), { failure: true });

/** For when a pending Undo must no longer run, as on records that are swapped for others. */
export const clearToast = (): void => useToast.setState({ toast: null });

export const dismissToast = (id: number): void =>
  useToast.setState(({ toast }) => ({ toast: toast?.id === id ? null : toast }));
