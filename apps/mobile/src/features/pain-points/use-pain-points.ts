import { saveHistoryEntry } from '@golf/domain/history';
import { FAULTS, type FaultCode } from '@golf/domain/skills';
import { uniq } from 'es-toolkit/array/uniq';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';

/** Returns a function that saves `faultCodes` as one HistoryEntry, and returns whether it was saved. */
export function useSavePainPoints(): (faultCodes: readonly FaultCode[]) => boolean {
  const { createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return (faultCodes) =>
    enqueueMutation(saveHistoryEntry, {
      id: createId(),
      type: 'painPoint',
      text: faultCodes.map((faultCode) => FAULTS[faultCode].label).join(', '),
      categories: uniq(faultCodes.map((faultCode) => FAULTS[faultCode].category)),
      faultCodes: [...faultCodes],
      mediaKey: null,
    });
}
