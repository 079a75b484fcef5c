import type { Position } from '@golf/domain/courses';

type LocationResult = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export interface Locator {
  /** Asks for permission if needed, and reads the phone's position once. It never rejects. */
  findPosition(): Promise<LocationResult>;
}
