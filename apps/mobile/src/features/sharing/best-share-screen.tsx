import { findDrill, formatDrillText } from '@golf/domain/drills';
import { drillLogType, listPersonalBests } from '@golf/domain/practice';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useLocalSearchParams } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDocuments } from '../../sync/hooks.ts';
import { Column, NotFoundScreen, Row } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { CardText, CardThemeContext } from './card-theme.tsx';
import { CardFigure } from './share-card.tsx';
import { ShareScreen } from './share-screen.tsx';

const MAX_BAR_COUNT = 8;
const BAR_HEIGHT = 64;

/** Draws `results`, oldest first. The last is the personal best. */
function ResultBars({ results }: { results: number[] }): ReactNode {
  const { highlight } = use(CardThemeContext);
  const bestResult = Math.max(...results);
  return (
    <Row gap={6} align="flex-end">
      {results.map((result, index) => (
        <Column key={index} flex={1} gap={2} style={{ maxWidth: 56 }}>
          <CardText variant="captionStrong" align="center">
            {result}
          </CardText>
          <View
            style={{
              height: 4 + (BAR_HEIGHT * result) / bestResult,
              borderRadius: 8,
              backgroundColor: highlight,
              opacity: result === bestResult ? 1 : 0.35,
            }}
          />
        </Column>
      ))}
    </Row>
  );
}

export function BestShareScreen(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const { distanceUnit } = useProfile();
  const logs = useDocuments(drillLogType);
  const bestLog = listPersonalBests(logs).find(({ id }) => id === logId);
  const drill = bestLog && findDrill(bestLog.drillId);
  if (!bestLog || bestLog.result === null || !drill?.measure) return <NotFoundScreen />;
  const history = logs.filter(
    ({ drillId, completedAt }) => drillId === drill.id && completedAt <= bestLog.completedAt,
  );
  return (
    <ShareScreen
      overline={`Personal best · ${CATEGORY_LABELS[drill.category]}`}
      title={drill.name}
      date={bestLog.completedAt}
    >
      <Column>
        <CardFigure value={bestLog.result} suffix={`of ${drill.measure.maximum}`} />
        <CardText variant="captionStrong">{formatDrillText(drill.measure.label, distanceUnit)}</CardText>
      </Column>
      <ResultBars
        results={sortBy(history, ['completedAt'])
          .flatMap(({ result }) => result ?? [])
          .slice(-MAX_BAR_COUNT)}
      />
    </ShareScreen>
  );
}
