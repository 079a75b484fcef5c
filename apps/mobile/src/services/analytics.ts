import type { EventName, EventProperties } from '@golf/domain/analytics';

export interface Analytics {
  captureEvent<Name extends EventName>(name: Name, properties: EventProperties<Name>): void;
  captureException(error: unknown): void;
}
