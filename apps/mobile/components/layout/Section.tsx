import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';

interface SectionProps {
  title: string;
  /** At the right of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Txt role="heading" aria-level={2} kind="heading">
          {title}
        </Txt>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
