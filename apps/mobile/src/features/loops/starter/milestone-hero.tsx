import { MILESTONES, type MilestoneProgress } from '@golf/domain/loops';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { Button, Card, Column, IconButton, Row, Text, useIsShortWindow } from '../../../ui/index.ts';
import { StepBar } from '../step-bar.tsx';
import { StepPicture } from '../step-picture.tsx';
import { useStarterProgress } from '../use-loops.ts';

/** Leads a beginner's Home. */
export function MilestoneHero({ milestone }: MilestoneProgress): ReactNode {
  const completions = useStarterProgress().map(({ isComplete }) => isComplete);
  const isShortWindow = useIsShortWindow();
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent">
        Starter Loop · Lesson {MILESTONES.indexOf(milestone) + 1}
      </Text>
      <StepBar completions={completions} isOnHero />
      <Column gap={4}>
        <Text role="heading" variant="title" color="onHero">
          {milestone.title}
        </Text>
        {!isShortWindow && <Text color="onHeroMuted">{milestone.summary}</Text>}
      </Column>
      <StepPicture diagram={milestone.diagram} />
      <Row>
        <IconButton
          variant="onHero"
          icon={Route}
          size={56}
          label="See your path"
          onPress={() => router.push('/loops/starter')}
        />
        <Button
          variant="accent"
          icon={Play}
          label="Start lesson"
          style={{ flex: 1 }}
          onPress={() => router.push(`/loops/starter/${milestone.id}`)}
        />
      </Row>
    </Card>
  );
}
