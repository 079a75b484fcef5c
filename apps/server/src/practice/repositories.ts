import { drillLogType, practicePlanType } from '@golf/domain/practice';

import { createTableRepository } from '../sync/repository.ts';
import { drillLogs, practicePlans } from './tables.ts';

export const practicePlanRepository = createTableRepository(
  practicePlanType,
  practicePlans,
  (plan) => plan.userId,
);

export const drillLogRepository = createTableRepository(drillLogType, drillLogs, (log) => log.userId);
