import { COACH_STYLE_LABELS } from '@golf/domain/profile';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import {
  CoachAvatar,
  Column,
  createThemedStyles,
  HeaderBar,
  Icon,
  IconButton,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { CoachOptionsSheet } from './coach-options-sheet.tsx';

export function CoachHeader(): ReactNode {
  const styles = useStyles();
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
          <CoachAvatar coachStyle={coachStyle} size={46} />
          <Column flex={1} align="flex-start">
            <Text variant="subheading" maxFontSizeMultiplier={1}>
              Coach
            </Text>
            <Row gap={3} style={styles.styleBadge}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
                {styleLabel}
              </Text>
              <Icon icon={ChevronDown} size={14} />
            </Row>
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

const useStyles = createThemedStyles((colors) => ({
  styleBadge: {
    paddingVertical: 1,
    paddingLeft: 9,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
