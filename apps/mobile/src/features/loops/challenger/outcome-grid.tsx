import { countSuccesses, type TestResult } from '@golf/domain/loops';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Icon, RADIUS, Row } from '../../../ui/index.ts';

const MAX_ROW_LENGTH = 10;

/** One mark per ball of `result`. With `isLive`, the next ball is ringed. */
export function OutcomeGrid({ result, isLive = false }: { result: TestResult; isLive?: boolean }): ReactNode {
  const styles = useStyles();
  const { trialCount, outcomes } = result;
  const successCount = countSuccesses(result);
  const rowLength = Math.ceil(trialCount / Math.ceil(trialCount / MAX_ROW_LENGTH));
  return (
    <Column
      gap={6}
      accessible
      role="img"
      aria-label={`${successCount} made, ${outcomes.length - successCount} missed, of ${trialCount}`}
    >
      {chunk(range(trialCount), rowLength).map((indexes) => (
        <Row key={indexes[0]} gap={5}>
          {indexes.map((index) => {
            const outcome = outcomes[index];
            if (outcome === undefined)
              return (
                <View
                  key={index}
                  style={[
                    styles.ball,
                    isLive && index === outcomes.length ? styles.current : styles.unplayed,
                  ]}
                />
              );
            return (
              <View key={index} style={[styles.ball, outcome ? styles.success : styles.miss]}>
                <Icon icon={outcome ? Check : X} size={15} color={outcome ? 'onPrimary' : 'textMuted'} />
              </View>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ball: {
    flex: 1,
    maxWidth: 30,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unplayed: { borderColor: colors.border },
  current: { borderColor: colors.primary, backgroundColor: colors.tint },
  success: { borderColor: colors.primary, backgroundColor: colors.primary },
  miss: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));
