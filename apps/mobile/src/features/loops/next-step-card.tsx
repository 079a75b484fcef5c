import { LOOP_TITLES } from '@golf/domain/loops';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Row, Text } from '../../ui/index.ts';
import { LoopMedal } from './loop-medal.tsx';
import { StepPicture } from './step-picture.tsx';
import type { LoopSummary } from './use-loops.ts';

/** Opens the next milestone or stage of an unfinished loop. */
export function NextStepCard({ kind, isActive, nextTitle, nextStep, isOnHold }: LoopSummary): ReactNode {
  if (!nextStep) return null;
  return (
    <Card style={{ padding: 12 }} onPress={() => router.push(`/loops/${kind}/${nextStep.id}`)}>
      <Row gap={12}>
        <LoopMedal kind={kind} size={52} />
        <Column flex={1}>
          <Text variant="overline" color="textMuted">
            {isActive ? 'Up next' : 'Suggested'} · {LOOP_TITLES[kind]}
          </Text>
          <Text variant="subheading">{nextTitle}</Text>
          {isOnHold && (
            <Text variant="captionStrong" color="onWarning">
              On hold while you recover
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <StepPicture diagram={nextStep.diagram} />
    </Card>
  );
}
