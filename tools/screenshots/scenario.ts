import type { Page } from 'playwright-core';
import type { PreviewQuery } from '../../apps/mobile/dev/preview/parameters';
import type { AccountOptions } from './accounts';

/** One state of one screen. Each module in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** `<screen>-<state>` */
  name: string;
  /** Defaults to a new account with a profile. Scenarios share `demo`, and must not change it. */
  account?: AccountOptions | 'demo' | 'signed_out';
  query?: PreviewQuery;
  /** Runs before the page loads, to intercept requests. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** The user's steps, ending with a wait for the state's content. */
  runSteps: (page: Page) => Promise<unknown>;
}
