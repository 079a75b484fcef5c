import { DRILLS, type DrillDiagram } from '@golf/domain/drills';
import { CHALLENGER_KINDS, LOOP_TITLES } from '@golf/domain/loops';
import { formatBodyAreas } from '@golf/domain/practice';
import { RULES_QUESTIONS } from '@golf/domain/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, Contours, createThemedStyles, Row } from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { GalleryTile } from '../drills/gallery-tile.tsx';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { describeCompletions } from '../loops/describe-completions.ts';
import { LoopMedal } from '../loops/loop-medal.tsx';
import { useLoopSummaries } from '../loops/use-loops.ts';
import { TopicIllustration } from '../rules/illustrations/topic-illustration.tsx';

const NO_TEXT = { labels: [], caption: '' };
const LIBRARY_DIAGRAM: DrillDiagram = { ...NO_TEXT, scene: 'flight', parts: ['flagLadder', 'club'] };
const INJURY_DIAGRAM: DrillDiagram = {
  ...NO_TEXT,
  scene: 'golfer',
  poses: ['standing'],
  parts: ['shoulderCircles'],
};

export function PracticeLinks(): ReactNode {
  const styles = useStyles();
  const limitations = useActiveLimitations();
  const loop = useLoopSummaries().find(({ isActive, nextTitle }) => isActive && nextTitle !== undefined);
  const medals = (
    <Row flex={1} gap={0} justify="center" style={styles.medals}>
      <Contours />
      {CHALLENGER_KINDS.map((kind) => (
        <LoopMedal key={kind} kind={kind} size={kind === loop?.kind ? 58 : 42} />
      ))}
    </Row>
  );
  return (
    <Column gap={10}>
      <Row align="stretch">
        <GalleryTile
          title="Loops"
          caption={
            loop
              ? `${LOOP_TITLES[loop.kind]}: ${describeCompletions(loop.kind, loop.completions)}`
              : 'From a first nine to breaking 80'
          }
          picture={medals}
          style={styles.tile}
          onPress={() => router.push('/loops')}
        />
        <GalleryTile
          title="Drill library"
          caption={`${DRILLS.length} scores to beat`}
          picture={<DiagramThumbnail diagram={LIBRARY_DIAGRAM} width="100%" borderRadius={0} />}
          style={styles.tile}
          onPress={() => router.push('/drills')}
        />
      </Row>
      <Row align="stretch">
        <GalleryTile
          title="Rules Range"
          caption={`${RULES_QUESTIONS.length} rulings`}
          picture={<TopicIllustration topic="penaltyAreas" style={styles.picture} />}
          style={styles.tile}
          onPress={() => router.push('/rules')}
        />
        <GalleryTile
          title="Pain points"
          caption="Your bad shots"
          picture={<TopicIllustration topic="bunkers" style={styles.picture} />}
          style={styles.tile}
          onPress={() => router.push('/pain-points')}
        />
        <GalleryTile
          title="Injuries"
          caption={limitations.length > 0 ? `Sore ${formatBodyAreas(limitations)}` : 'Nothing sore'}
          picture={<DiagramThumbnail diagram={INJURY_DIAGRAM} width="100%" borderRadius={0} />}
          style={styles.tile}
          onPress={() => router.push('/limitations')}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1 },
  picture: { height: '100%' },
  medals: { backgroundColor: colors.hero },
}));
