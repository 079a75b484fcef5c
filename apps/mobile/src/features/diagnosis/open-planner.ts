import type { Category, FaultCode } from '@golf/domain/skills';
import { router } from 'expo-router';

export function openPlanner(category: Category, faultCode?: FaultCode): void {
  router.push({ pathname: '/planner', params: { category, faultCode } });
}
