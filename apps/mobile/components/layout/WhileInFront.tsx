import { useIsFocused } from '@react-navigation/native';
import { createContext, memo, use, type ReactNode } from 'react';

const InFront = createContext(true);

export function InFrontProvider({ children }: { children: ReactNode }) {
  return <InFront value={useIsFocused()}>{children}</InFront>;
}

const Held = memo(
  ({ children }: { held: boolean; children: ReactNode }) => children,
  (_, { held }) => held,
);

/** Keeps what measures itself as it was while its screen is hidden, where it would delay a key press. */
export function WhileInFront({ children }: { children: ReactNode }) {
  return <Held held={!use(InFront)}>{children}</Held>;
}
