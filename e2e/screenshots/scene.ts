import type { TestAccount } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import type { PreviewServer } from '../support/preview-server.ts';

export interface SceneContext {
  page: Page;
  server: PreviewServer;
  /** Seeded once and shared between scenes. A scene that changes data creates its own account. */
  getDemoGolfer(): Promise<TestAccount>;
}

/** Keys are `<screen>--<state>`. Each function drives the app until that state is visible. */
export type Scenes = Record<`${string}--${string}`, (context: SceneContext) => Promise<unknown>>;
