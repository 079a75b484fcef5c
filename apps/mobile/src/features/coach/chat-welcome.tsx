import { getCoachLine } from '@golf/domain/coach-voice';
import { clamp } from 'es-toolkit/math/clamp';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import {
  Button,
  Card,
  CategoryPicture,
  LocationPicture,
  PictureTile,
  Row,
  SCREEN_CONTENT_STYLE,
  Text,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

/** The window height that everything except the two rows of pictures takes. */
const RESERVED_HEIGHT = 690;
const MIN_PICTURE_HEIGHT = 64;
const MAX_PICTURE_HEIGHT = 130;

const INPUT_LINKS = [
  { icon: Video, label: 'Film a swing', path: '/swings/new' },
  { icon: Mic, label: 'Recap a round', path: '/coaching-inputs' },
];

/** The chat before its first question. */
export function ChatWelcome({ onAsk }: { onAsk(text: string): void }): ReactNode {
  const { coachStyle } = useProfile();
  const hasRounds = useFinishedRounds().length > 0;
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const suggestions = [
    { text: 'What should I work on?', picture: <CategoryPicture category="approach" /> },
    { text: 'I have 20 minutes indoors', picture: <LocationPicture location="indoor" /> },
    {
      text: hasRounds ? 'Review my last round' : 'Get me ready for my next round',
      picture: <LocationPicture location="course" />,
    },
    { text: 'Why do I slice?', picture: <CategoryPicture category="teeShots" /> },
  ];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: 10 }]}
    >
      <Card variant="hero" gap={6}>
        <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.15}>
          {getCoachLine(coachStyle, 'greeting')}
        </Text>
        <Text color="onHeroMuted">Ask in your own words, or pick one.</Text>
      </Card>
      <Row canWrap align="stretch">
        {suggestions.map(({ text, picture }) => (
          <PictureTile
            key={text}
            role="button"
            title={text}
            picture={picture}
            pictureHeight={clamp(freeHeight / 2, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT)}
            onPress={() => onAsk(text)}
          />
        ))}
      </Row>
      <Row canWrap>
        {INPUT_LINKS.map(({ path, ...buttonProps }) => (
          <Button
            key={path}
            variant="secondary"
            size="small"
            style={{ flexGrow: 1 }}
            onPress={() => router.push(path)}
            {...buttonProps}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
