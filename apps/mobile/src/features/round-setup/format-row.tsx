import type { GameFormat } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Card, ListRow, RADIUS } from '../../ui/index.ts';
import { FormatPicture } from '../games/format-picture.tsx';

interface FormatRowProps {
  format: GameFormat;
  title: string;
  detail: string;
  onPress?(): void;
}

export function FormatRow({ format, title, detail, onPress }: FormatRowProps): ReactNode {
  return (
    <Card style={{ paddingVertical: 0, paddingHorizontal: 10 }}>
      <ListRow
        title={title}
        subtitle={detail}
        leading={
          <FormatPicture format={format} style={{ width: 96, height: 56, borderRadius: RADIUS.small }} />
        }
        onPress={onPress}
      />
    </Card>
  );
}
