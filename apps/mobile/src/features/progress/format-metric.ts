import type { MetricKey } from '@golf/domain/progress';
import { formatStatValue } from '@golf/domain/stats';

import { formatChange } from './format-change.ts';

export function formatMetric(metricKey: MetricKey, value: number): string {
  return metricKey === 'scoreToPar' ? formatChange(value) : formatStatValue(metricKey, value);
}
