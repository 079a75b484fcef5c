import {
  DRILL_KIND_LABELS,
  findDrill,
  isDrillEligible,
  isDrillWithinLevel,
  type Drill,
} from '@golf/domain/drills';
import { getItemAt } from '@golf/domain/primitives';
import {
  BODY_AREA_LABELS,
  BODY_AREAS,
  FAULTS,
  LEVEL_LABELS,
  PRACTICE_LOCATION_LABELS,
  PRACTICE_LOCATIONS,
} from '@golf/domain/skills';
import { router, useLocalSearchParams } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import {
  Badge,
  Button,
  Icon,
  ListCard,
  ListRow,
  NotFoundScreen,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { usePlanActions, usePlanDefaults } from '../practice/use-plans.ts';
import { useProfile } from '../profile/use-profile.ts';
import { SetupDiagram } from './diagram/setup-diagram.tsx';
import { DrillCaution, DrillHeading, DrillSteps } from './drill-parts.tsx';
import { DrillScoresCard } from './drill-scores-card.tsx';
import { DrillGlossary } from './glossary-chips.tsx';

function DrillFacts({
  drill: { equipment, locations, faultCodes, contraindications },
}: {
  drill: Drill;
}): ReactNode {
  const facts = [
    { icon: Backpack, title: 'You need', values: equipment },
    {
      icon: MapPin,
      title: 'Where',
      values:
        locations.length === PRACTICE_LOCATIONS.length
          ? ['Anywhere']
          : locations.map((location) => PRACTICE_LOCATION_LABELS[location]),
    },
    { icon: Wrench, title: 'Helps with', values: faultCodes.map((faultCode) => FAULTS[faultCode].label) },
    {
      icon: HeartPulse,
      title: 'Leave it out if sore',
      values:
        contraindications.length === BODY_AREAS.length
          ? ['Anywhere: a full swing loads the whole body']
          : contraindications.map((area) => BODY_AREA_LABELS[area]),
    },
  ];
  return (
    <ListCard>
      {facts
        .filter(({ values }) => values.length > 0)
        .map(({ icon, title, values }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={values.join(' · ')}
            leading={<Icon icon={icon} color="primary" />}
          />
        ))}
    </ListCard>
  );
}

function PracticeButton({ drill }: { drill: Drill }): ReactNode {
  const { level, limitations, location: usualLocation } = usePlanDefaults();
  const { saveAndStartPlan } = usePlanActions();
  if (!isDrillEligible(drill, { level, limitations }))
    return (
      <Button
        label="Build a plan that suits me"
        onPress={() => router.push(`/planner?category=${drill.category}`)}
      />
    );

  const plan = {
    title: drill.name,
    minutes: drill.minutes,
    location: drill.locations.includes(usualLocation) ? usualLocation : getItemAt(drill.locations, 0),
    items: [{ drillId: drill.id, minutes: drill.minutes, reason: drill.purpose }],
  };
  return (
    <Button
      icon={Play}
      label="Practice this drill"
      onPress={() => saveAndStartPlan(plan, { source: 'planner' })}
    />
  );
}

export function DrillDetailScreen(): ReactNode {
  const drill = findDrill(useLocalSearchParams<{ drillId: string }>().drillId);
  const { level } = useProfile();
  if (!drill) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Drill" />} footer={<PracticeButton drill={drill} />}>
      <SetupDiagram diagram={drill.diagram} />
      <Row>
        <DrillHeading drill={drill} />
      </Row>
      <Text color="textMuted">{drill.purpose}</Text>
      <Row gap={6} canWrap>
        <Badge icon={Clock} label={`${drill.minutes} min`} />
        <Badge label={DRILL_KIND_LABELS[drill.kind]} />
        <Badge
          label={drill.levelMin === 'beginner' ? 'Every level' : `From ${LEVEL_LABELS[drill.levelMin]} level`}
        />
      </Row>
      <DrillCaution drill={drill} />
      {!isDrillWithinLevel(drill, level) && (
        <Notice
          message={`This one joins your plans at ${LEVEL_LABELS[drill.levelMin]} level. You can change your level in Settings.`}
        />
      )}
      <DrillSteps drill={drill} />
      <DrillGlossary drill={drill} />
      {drill.measure && <DrillScoresCard drillId={drill.id} measure={drill.measure} />}
      <DrillFacts drill={drill} />
    </Screen>
  );
}
