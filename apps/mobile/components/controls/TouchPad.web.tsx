import { useRef, type CSSProperties, type KeyboardEvent } from 'react';
import type { TouchPadProps } from './touchPadProps';

const STYLE: CSSProperties = {
  display: 'flex',
  cursor: 'pointer',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
  WebkitTapHighlightColor: 'transparent',
};

/** Safari would take two fingers on two tiles for a pinch, whatever `touch-action` says. */
function stopPinching(element: HTMLElement | null) {
  const prevent = (event: Event) => event.preventDefault();
  element?.addEventListener('gesturestart', prevent);
  return () => element?.removeEventListener('gesturestart', prevent);
}

/**
 * Pointer events tell fingers apart by themselves. Gesture Handler's web twin is not used, since it
 * takes a key's auto-repeat for new presses. The name is the tile's visible text, for voice control.
 */
export function TouchPad(props: TouchPadProps) {
  const { hint, disabled, testID, onDown, onUp, onActivate, children } = props;

  const heldByKey = useRef(false);

  function keyDown(event: KeyboardEvent) {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    if (event.repeat || disabled) return;
    heldByKey.current = true;
    onDown();
  }

  function keyUp() {
    if (heldByKey.current) onUp();
    heldByKey.current = false;
  }

  return (
    <div
      ref={stopPinching}
      role="button"
      tabIndex={0}
      data-testid={testID}
      aria-description={hint}
      aria-disabled={disabled}
      style={STYLE}
      onPointerDown={(event) => {
        if (disabled || event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        onDown();
      }}
      onLostPointerCapture={onUp}
      onKeyDown={keyDown}
      onKeyUp={keyUp}
      // Tab moves the key's release to another element.
      onBlur={keyUp}
      // A click with no pointer behind it comes from a screen reader.
      onClick={(event) => event.detail === 0 && !disabled && onActivate()}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}
