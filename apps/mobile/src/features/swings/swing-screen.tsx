import { isAnalyzed, swingAnalysisType, type SwingAnalysis } from '@golf/domain/swings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocument } from '../../sync/hooks.ts';
import { useUpload } from '../../sync/upload-hooks.tsx';
import { NotFoundScreen, Screen, ScreenHeader } from '../../ui/index.ts';
import { AnalysisFailure } from './analysis-failure.tsx';
import { AnalysisProgress } from './analysis-progress.tsx';
import { DeleteSwingButton } from './delete-swing-button.tsx';
import { SwingResultScreen } from './result/swing-result-screen.tsx';
import { formatSwingSetup } from './swing-texts.ts';
import { useIsClipMissing } from './use-swings.ts';

function PendingSwingScreen({ swing }: { swing: SwingAnalysis }): ReactNode {
  const upload = useUpload(swing.videoKey);
  const hasFailed = useIsClipMissing(swing) || swing.status === 'failed' || upload?.status === 'failed';
  return (
    <Screen
      header={
        <ScreenHeader
          title="Swing analysis"
          subtitle={formatSwingSetup(swing)}
          trailing={<DeleteSwingButton swing={swing} isCompact />}
        />
      }
    >
      {hasFailed ? (
        <AnalysisFailure swing={swing} upload={upload} />
      ) : (
        <AnalysisProgress swing={swing} upload={upload} />
      )}
    </Screen>
  );
}

/** Shows one swing from its upload to its result. */
export function SwingScreen(): ReactNode {
  const { swingId } = useLocalSearchParams<{ swingId: string }>();
  const swing = useDocument(swingAnalysisType, swingId);
  if (!swing) return <NotFoundScreen />;
  if (isAnalyzed(swing)) return <SwingResultScreen key={swing.id} swing={swing} />;
  return <PendingSwingScreen swing={swing} />;
}
