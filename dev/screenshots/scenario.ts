import type { Page } from 'playwright-core';

/** Starts on Perform with a new project, and calls `capture` in each state that it reaches. */
export type Scenario = (page: Page, capture: (stateName: string) => Promise<void>) => Promise<void>;
