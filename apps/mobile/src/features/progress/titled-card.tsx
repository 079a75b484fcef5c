import type { ReactNode } from 'react';

import { Card, Column, Text } from '../../ui/index.ts';

export function TitledCard({
  title,
  caption,
  children,
}: {
  title: string;
  caption?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card gap={8}>
      <Column gap={2}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
