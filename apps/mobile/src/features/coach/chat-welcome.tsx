import { getCoachLine } from '@golf/domain/coach-voice';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Redo from 'lucide-react-native/icons/redo';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SCREEN_CONTENT_STYLE,
  Text,
} from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useProfile } from '../profile/use-profile.ts';

function InputTile({ icon, title, path }: { icon: LucideIcon; title: string; path: string }): ReactNode {
  return (
    <Card
      variant="tint"
      accessibilityLabel={title}
      gap={8}
      style={{ flex: 1 }}
      onPress={() => router.push(path)}
    >
      <IconTile icon={icon} size={36} backgroundColor="surface" />
      <Text variant="bodyStrong">{title}</Text>
    </Card>
  );
}

/** The chat before its first question. */
export function ChatWelcome({ onAsk }: { onAsk(text: string): void }): ReactNode {
  const { coachStyle } = useProfile();
  const hasRounds = useDiagnosis().sampleRounds.length > 0;
  const suggestions = [
    { icon: Target, text: 'What should I work on?' },
    { icon: Clock, text: 'I have 20 minutes indoors' },
    { icon: Flag, text: hasRounds ? 'Review my last round' : 'Get me ready for my next round' },
    { icon: Redo, text: 'Why do I slice?' },
  ];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    >
      <Column gap={12}>
        <Card variant="hero" gap={8}>
          <Text variant="heading" color="onHero">
            {getCoachLine(coachStyle, 'greeting')}
          </Text>
          <Text color="onHeroMuted">
            Ask in your own words. I answer from your rounds, swings, notes and injuries.
          </Text>
        </Card>
        <ListCard>
          {suggestions.map(({ icon, text }) => (
            <ListRow
              key={text}
              title={text}
              leading={<IconTile icon={icon} size={36} />}
              onPress={() => onAsk(text)}
            />
          ))}
        </ListCard>
        <Row gap={12} align="stretch">
          <InputTile icon={Video} title="Film a swing" path="/swings/new" />
          <InputTile icon={Mic} title="Recap a round" path="/coaching-inputs" />
        </Row>
      </Column>
    </ScrollView>
  );
}
