import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value as it was when the screen was last in front, so that a hidden screen is not redrawn. */
export function useHeldWhileHidden<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return held;
}
