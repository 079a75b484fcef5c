import { formatCount, formatDistance, getItemAt } from '@golf/domain/primitives';
import {
  CLUBS,
  describeAlternative,
  describeShot,
  describeWeather,
  isNeutralLayout,
  type HolePlan,
} from '@golf/domain/strategy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  ProgressRing,
  Row,
  Text,
  useTheme,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { TitledCard } from '../progress/titled-card.tsx';
import { RouteStrip } from './route-strip.tsx';

function RouteCard({ hole }: { hole: HolePlan }): ReactNode {
  const { distanceUnit } = useProfile();
  const { shots, expectedStrokes, pastScores } = hole;
  const history = pastScores
    ? ` You average ${pastScores.averageStrokes.toFixed(1)} over ${formatCount(pastScores.playCount, 'visit')}.`
    : '';
  return (
    <TitledCard
      title="Shot by shot"
      caption={`Expect about ${expectedStrokes.toFixed(1)} here, putts included.${history}`}
    >
      <RouteStrip hole={hole} />
      {shots.map((shot, index) => (
        <Row key={index} accessible align="flex-start">
          <Column flex={1}>
            <Text variant="bodyStrong">{upperFirst(describeShot(shot))}</Text>
            {shot.missSide && (
              <Text variant="caption" color="textMuted">
                Best miss {shot.missSide}
              </Text>
            )}
          </Column>
          <Text variant="subheading" color="primary" maxFontSizeMultiplier={1.2}>
            {formatDistance(shot.distanceYards, distanceUnit)}
          </Text>
        </Row>
      ))}
    </TitledCard>
  );
}

/** The chosen tee shot against the next-best club. */
function TeeShotCard({ hole }: { hole: HolePlan }): ReactNode {
  const { colors } = useTheme();
  const { shots, alternative } = hole;
  const options = [
    { ...getItemAt(shots, 0), hazardChance: hole.hazardChance },
    ...(alternative ? [alternative] : []),
  ];
  return (
    <TitledCard
      title="Off the tee"
      caption={`About half of your tee shots finish inside the dashed ring. ${describeAlternative(hole) ?? ''}`}
    >
      {options.some(({ hazardChance }) => hazardChance > 0) && (
        <Row gap={8} canWrap>
          {options.map(({ clubId, hazardChance }) => (
            <Row key={clubId} gap={6} style={{ flexGrow: 1 }}>
              <ProgressRing
                label={`Trouble with ${CLUBS[clubId].label}`}
                fraction={hazardChance}
                size={48}
                strokeWidth={5}
                color={colors.danger}
              >
                <Text variant="captionStrong" maxFontSizeMultiplier={1}>
                  {Math.round(hazardChance * 100)}%
                </Text>
              </ProgressRing>
              <Column>
                <Text variant="bodyStrong">{CLUBS[clubId].label}</Text>
                <Text variant="caption" color="textMuted">
                  finds trouble
                </Text>
              </Column>
            </Row>
          ))}
        </Row>
      )}
    </TitledCard>
  );
}

/** The following shots and the evidence. `onEditLayout` is absent when the round has no Course Card. */
export function HoleDetails({ hole, onEditLayout }: { hole: HolePlan; onEditLayout?(): void }): ReactNode {
  const { distanceUnit } = useProfile();
  return (
    <>
      {onEditLayout && isNeutralLayout(hole.layout) && (
        <ListCard>
          <ListRow
            title="Add water, sand or a dogleg"
            subtitle="This is a plain hole until you describe it."
            leading={<IconTile icon={PencilLine} />}
            onPress={onEditLayout}
          />
        </ListCard>
      )}
      <RouteCard hole={hole} />
      <TeeShotCard hole={hole} />
      {hole.weather && <Notice icon={CloudSun} message={describeWeather(hole.weather, distanceUnit)} />}
    </>
  );
}
