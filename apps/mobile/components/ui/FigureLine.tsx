import type { ReactNode } from 'react';
import { useTextScale } from '@/lib/theme/textScale';
import { LARGE_TEXT_SCALE } from '@/lib/theme/tokens';
import { Column, Row } from './Flex';

/** Words with their figures at the right, or beneath them when text is large. */
export function FigureLine({ words, children }: { words: ReactNode; children: ReactNode }) {
  if (useTextScale() < LARGE_TEXT_SCALE) {
    return (
      <Row>
        <Column grow gap="none">
          {words}
        </Column>
        {children}
      </Row>
    );
  }
  return (
    <Column gap="none">
      {words}
      <Row wrap>{children}</Row>
    </Column>
  );
}
