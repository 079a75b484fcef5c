import { COACH_STYLE_LABELS } from '@golf/domain/profile';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { Badge, CoachAvatar, Column, HeaderBar, IconButton, Row, Text, Touchable } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { CoachOptionsSheet } from './coach-options-sheet.tsx';

export function CoachHeader(): ReactNode {
  const { coachStyle } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const styleLabel = COACH_STYLE_LABELS[coachStyle];
  return (
    <HeaderBar>
      <Touchable
        aria-label={`Coach, ${styleLabel}. Options`}
        style={{ flex: 1 }}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row>
          <CoachAvatar coachStyle={coachStyle} size={52} />
          <Column flex={1} align="flex-start" gap={1}>
            <Text variant="heading" maxFontSizeMultiplier={1}>
              Coach
            </Text>
            <Badge icon={SlidersHorizontal} label={styleLabel} />
          </Column>
        </Row>
      </Touchable>
      <IconButton icon={Video} label="Swing analysis" onPress={() => router.push('/swings')} />
      <IconButton
        icon={NotebookPen}
        label="Recaps and notes"
        onPress={() => router.push('/coaching-inputs')}
      />
      {isSheetOpen && <CoachOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </HeaderBar>
  );
}
