import type { Drill } from '@golf/domain/drills';
import { saveDrillLog, type DrillLog } from '@golf/domain/practice';
import { useState, type ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Sheet } from '../../ui/index.ts';
import { ResultCounter } from './result-counter.tsx';
import { QualityPicker } from './session-controls.tsx';

interface CorrectLogSheetProps {
  drill: Drill;
  log: DrillLog;
  onClose(): void;
}

/** Changes the count and rating of `log`, which keeps its date. A skipped drill becomes a completed one. */
export function CorrectLogSheet({ drill, log, onClose }: CorrectLogSheetProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [result, setResult] = useState(log.result);
  const [quality, setQuality] = useState(log.quality);

  function saveCorrection(): void {
    if (enqueueMutation(saveDrillLog, { ...log, isSkipped: false, result, quality })) onClose();
  }

  return (
    <Sheet
      isOpen
      title={drill.name}
      footer={<Button label="Save changes" isDisabled={quality === null} onPress={saveCorrection} />}
      onClose={onClose}
    >
      {drill.measure && (
        <ResultCounter
          logId={log.id}
          drillId={drill.id}
          measure={drill.measure}
          result={result}
          onChange={setResult}
        />
      )}
      <QualityPicker value={quality} onChange={setQuality} />
    </Sheet>
  );
}
