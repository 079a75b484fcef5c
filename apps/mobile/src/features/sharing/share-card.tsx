import { formatDate } from '@golf/domain/primitives';
import { use, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Column, Contours, Row } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { CardText, CardThemeContext } from './card-theme.tsx';

/** The 4:5 portrait format of social feeds. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

const TREE_PATH = 'M0-26l8 15h-4l8 14h-24l8-14h-4z';
const TREE_TRANSFORMS = [
  'translate(22 362)',
  'translate(42 358) scale(1.25)',
  'translate(62 361) scale(0.8)',
  'translate(344 364)',
];

function Landscape(): ReactNode {
  const { skyTop, skyBottom, scene } = use(CardThemeContext);
  const gradientId = useId();
  return (
    <Svg width={CARD_WIDTH} height={CARD_HEIGHT} style={styles.landscape}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={skyTop} />
          <Stop offset="0.85" stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill={`url(#${gradientId})`} />
      <Circle cx={196} cy={372} r={32} fill={scene.sun} />
      <Path d="M0 362C60 344 120 376 190 372S300 348 360 362V450H0Z" fill={scene.farHill} />
      {TREE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={TREE_PATH} transform={transform} fill={scene.tree} />
      ))}
      <Path d="M0 384C80 392 170 376 250 370S330 372 360 378V450H0Z" fill={scene.fairway} />
      <Ellipse cx={276} cy={384} rx={56} ry={9} fill={scene.green} />
      <Ellipse cx={286} cy={384} rx={5} ry={1.8} fill={scene.ink} />
      <Path d="M286 384v-46" stroke={scene.ball} strokeWidth={2} strokeLinecap="round" />
      <Path d="M287 337l22 8-22 8z" fill={scene.flag} />
      <Circle cx={264} cy={383} r={2.8} fill={scene.ball} />
      <Path d="M0 394C90 386 220 408 360 398V450H0Z" fill={scene.rough} />
    </Svg>
  );
}

export interface ShareCardProps {
  overline: string;
  title: string;
  /** An instant or a calendar date. */
  date: string;
  children: ReactNode;
}

/** The frame of every shared picture: a heading, `children`, and the golfer's name on a landscape. */
export function ShareCard({ overline, title, date, children }: ShareCardProps): ReactNode {
  const { displayName } = useProfile();
  return (
    <View style={styles.card}>
      <Landscape />
      <Contours />
      <Column gap={2}>
        <CardText variant="overline" isHighlighted>
          {overline}
        </CardText>
        <CardText variant={title.length > 22 ? 'subheading' : 'title'} numberOfLines={2}>
          {title}
        </CardText>
      </Column>
      <Column flex={1} justify="center" gap={10} style={styles.content}>
        {children}
      </Column>
      <Row justify="space-between">
        <Column flex={1}>
          <CardText variant="captionStrong" color="onHero">
            {displayName}
          </CardText>
          <CardText variant="micro" color="onHeroMuted">
            {formatDate(date, 'long')}
          </CardText>
        </Column>
        <CardText variant="subheading" color="onHero" style={styles.brand}>
          Golf Improvement
        </CardText>
      </Row>
    </View>
  );
}

/** The card's main number, with a smaller `suffix` beside it. */
export function CardFigure({
  value,
  suffix,
  size = 104,
}: {
  value: string | number;
  suffix: string;
  size?: number;
}): ReactNode {
  return (
    <Row align="baseline">
      <CardText variant="numeral" isHighlighted style={{ fontSize: size, lineHeight: size * 1.05 }}>
        {value}
      </CardText>
      <CardText variant="title">{suffix}</CardText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, padding: 24, paddingBottom: 12 },
  landscape: { position: 'absolute', top: 0, left: 0 },
  content: { marginBottom: 74 },
  brand: { fontSize: 14 },
});
