import type { RulesAnswer } from '@golf/domain/rules';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  navigateBack,
  Row,
  SCREEN_MARGIN,
  ScreenHeader,
  useTheme,
  type ColorName,
} from '../../ui/index.ts';

interface SetHeaderProps {
  title: string;
  /** One entry per question of the set, null until it is answered. */
  answers: (RulesAnswer | null)[];
  stepIndex: number;
}

function getSegmentColor(answer: RulesAnswer | null, isCurrent: boolean): ColorName {
  if (answer) return answer.isCorrect ? 'positive' : 'danger';
  return isCurrent ? 'borderStrong' : 'border';
}

export function SetHeader({ title, answers, stepIndex }: SetHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={`Question ${stepIndex + 1} of ${answers.length}`}
        leading={<IconButton icon={X} label="Close" onPress={navigateBack} />}
      />
      <Row aria-hidden gap={4} style={styles.segments}>
        {answers.map((answer, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors[getSegmentColor(answer, index === stepIndex)] },
            ]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  segment: { flex: 1, height: 5, borderRadius: 3 },
});
