import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Hills, OBJECT_COLORS, Picture, PictureTile, ROUND_LINE, Row, useTheme } from '../../ui/index.ts';

function CardPicture({ children }: { children: ReactNode }): ReactNode {
  return (
    <Picture>
      <Hills />
      <Rect x={44} y={28} width={72} height={46} rx={5} fill={OBJECT_COLORS.paper} />
      <Path d="M44 39v-6q0-5 5-5h62q5 0 5 5v6" fill={OBJECT_COLORS.forest} />
      <Path d="M44 51h72M44 62h72M62 39v35M76 39v35M90 39v35M103 39v35" stroke={OBJECT_COLORS.shadow} />
      {children}
    </Picture>
  );
}

/** The two ways to create a Course Card. */
export function NewCardTiles({ onSelect }: { onSelect(pathname: string): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row align="stretch">
      <PictureTile
        role="button"
        title="Scan a card"
        picture={
          <CardPicture>
            <Path
              d="M36 32V20h12M112 20h12v12M124 70v12h-12M48 82H36V70M32 52h96"
              {...ROUND_LINE}
              stroke={colors.primary}
              strokeWidth={3}
            />
          </CardPicture>
        }
        onPress={() => onSelect('/courses/scan')}
      />
      <PictureTile
        role="button"
        title="Enter by hand"
        picture={
          <CardPicture>
            <Path d="M88 48l30-27 7 8-30 27z" fill={OBJECT_COLORS.gold} />
            <Path d="M83 59l5-11 7 8z" fill={OBJECT_COLORS.wood} />
          </CardPicture>
        }
        onPress={() => onSelect('/courses/new')}
      />
    </Row>
  );
}
