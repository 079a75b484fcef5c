import { formatDistance, getItemAt } from '@golf/domain/primitives';
import {
  AIM_LABELS,
  CLUBS,
  describeAlternative,
  describeHazardChance,
  describeHoleFacts,
  describePastScores,
  describeShot,
  describeWeather,
  explainHolePlan,
  isNeutralLayout,
  type HolePlan,
} from '@golf/domain/strategy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';

import {
  Badge,
  Card,
  CoachAvatar,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { NumberTile } from './number-tile.tsx';

const TILE_SIZE = 36;

function AdviceFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible gap={2} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <Text variant="subheading" color="primary" maxFontSizeMultiplier={1.15}>
        {value}
      </Text>
    </Column>
  );
}

/** The tee shot and its reason, which fit on screen with the drawing. */
export function HoleSummary({ hole }: { hole: HolePlan }): ReactNode {
  const profile = useProfile();
  const { clubId, aim, missSide } = getItemAt(hole.shots, 0);
  return (
    <>
      <Row justify="space-between" gap={8}>
        <Row gap={0} align="baseline" canWrap flex={1} style={{ columnGap: 8 }}>
          <Text role="heading" variant="title">
            Hole {hole.holeNumber}
          </Text>
          <Text variant="captionStrong" color="textMuted">
            {describeHoleFacts(hole, profile.distanceUnit)}
          </Text>
        </Row>
        <Badge tone="positive" label={`Target ${hole.targetScore}`} />
      </Row>
      <Card variant="tint" gap={8} style={{ flexDirection: 'row', paddingVertical: 11 }}>
        <AdviceFigure label="Club" value={CLUBS[clubId].shortLabel ?? CLUBS[clubId].label} />
        <AdviceFigure label="Aim" value={AIM_LABELS[aim]} />
        <AdviceFigure label="Best miss" value={upperFirst(missSide ?? 'either')} />
      </Card>
      <Row align="flex-start">
        <CoachAvatar coachStyle={profile.coachStyle} size={TILE_SIZE} />
        <Text variant="caption" style={{ flex: 1 }}>
          {explainHolePlan(hole, profile)}
          {'\n'}
          <Text variant="captionStrong">{describeAlternative(hole)}</Text>{' '}
          <Text variant="caption" color="textMuted">
            AI may be wrong.
          </Text>
        </Text>
      </Row>
    </>
  );
}

/** The following shots and the evidence. `onEditLayout` is absent when the round has no Course Card. */
export function HoleDetails({ hole, onEditLayout }: { hole: HolePlan; onEditLayout?(): void }): ReactNode {
  const { distanceUnit } = useProfile();
  const { alternative, weather } = hole;
  const facts = [
    {
      icon: Split,
      title: alternative
        ? `Next best: ${CLUBS[alternative.clubId].label}, ${AIM_LABELS[alternative.aim].toLowerCase()}`
        : '',
      text: describeAlternative(hole),
    },
    {
      icon: CircleDashed,
      title: `Expected score ${hole.expectedStrokes.toFixed(1)}`,
      text: `About half of your tee shots finish inside the ring. ${describeHazardChance(hole) ?? ''}`,
    },
    { icon: CloudSun, title: 'Typical weather', text: weather && describeWeather(weather, distanceUnit) },
    { icon: NotebookText, title: 'Your record', text: describePastScores(hole) },
  ];
  const isDescribed = !isNeutralLayout(hole.layout);
  return (
    <>
      {onEditLayout && (
        <ListCard>
          <ListRow
            title={isDescribed ? 'Edit the layout' : 'Add water, sand or a dogleg'}
            subtitle={isDescribed ? undefined : 'This is a plain hole until you describe it.'}
            leading={<IconTile icon={PencilLine} size={TILE_SIZE} />}
            onPress={onEditLayout}
          />
        </ListCard>
      )}
      <SectionHeader title="Shot by shot" />
      <ListCard>
        {hole.shots.map((shot, index) => (
          <ListRow
            key={index}
            title={upperFirst(describeShot(shot))}
            subtitle={`${formatDistance(shot.distanceYards, distanceUnit)}${shot.missSide ? ` · Best miss ${shot.missSide}` : ''}`}
            leading={<NumberTile value={index + 1} />}
          />
        ))}
      </ListCard>
      <SectionHeader title="Behind the advice" />
      <ListCard>
        {facts.map(
          ({ icon, title, text }) =>
            text !== null && (
              <ListRow
                key={title}
                title={title}
                subtitle={text}
                leading={<IconTile icon={icon} size={TILE_SIZE} />}
              />
            ),
        )}
      </ListCard>
    </>
  );
}
