import {
  countSuccesses,
  countTrials,
  isAttemptPassed,
  LOOP_TITLES,
  type TestResult,
} from '@golf/domain/loops';
import { range } from 'es-toolkit/math/range';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, NotFoundScreen, RADIUS, Row } from '../../ui/index.ts';
import { useRouteAttempt } from '../loops/challenger/use-stage.ts';
import { LoopMedal } from '../loops/loop-medal.tsx';
import { CardText, CardThemeContext } from './card-theme.tsx';
import { CardFigure } from './share-card.tsx';
import { ShareScreen } from './share-screen.tsx';

function ResultRow({ result }: { result: TestResult }): ReactNode {
  const { highlight } = use(CardThemeContext);
  return (
    <Column gap={5}>
      <CardText variant="captionStrong">
        {result.name} · {countSuccesses(result)} of {result.trialCount}
      </CardText>
      <Row gap={4}>
        {range(result.trialCount).map((index) => (
          <View
            key={index}
            style={[
              styles.ball,
              { borderColor: highlight },
              result.outcomes[index] ? { backgroundColor: highlight } : styles.miss,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

export function StageShareScreen(): ReactNode {
  const attemptWithStage = useRouteAttempt();
  if (!attemptWithStage || !isAttemptPassed(attemptWithStage.attempt)) return <NotFoundScreen />;
  const { attempt, stage } = attemptWithStage;
  return (
    <ShareScreen
      overline={`${LOOP_TITLES[stage.kind]} · Stage ${stage.stageNumber} passed`}
      title={stage.title}
      date={attempt.completedAt}
    >
      <Row justify="space-between">
        <CardFigure
          value={countSuccesses(...attempt.results)}
          suffix={`of ${countTrials(attempt.results)}`}
        />
        <LoopMedal kind={stage.kind} size={84} />
      </Row>
      {attempt.results.map((result) => (
        <ResultRow key={result.testId} result={result} />
      ))}
    </ShareScreen>
  );
}

const styles = StyleSheet.create({
  ball: { flex: 1, maxWidth: 18, aspectRatio: 1, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  miss: { opacity: 0.45 },
});
