import type { KeyboardEvent } from 'react';

/** Gives a dialog the focus and the Escape key, until the function that it returns is called. */
export function holdFocus(view: HTMLElement, onEscape: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  const listener = ({ key }: globalThis.KeyboardEvent) => key === 'Escape' && onEscape();
  if (!view.contains(opener)) view.focus();
  document.addEventListener('keyup', listener);
  return () => {
    document.removeEventListener('keyup', listener);
    // The page beneath is inert until its next draw.
    setTimeout(() => document.activeElement === document.body && opener?.focus());
  };
}

/** A link inside a line of text, for a pointer and for Enter. */
export const linkProps = (onClick: () => void): object => ({
  role: 'link',
  onClick,
  onKeyDown: ({ key }: KeyboardEvent) => key === 'Enter' && onClick(),
});
