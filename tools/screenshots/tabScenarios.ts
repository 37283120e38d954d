import type { Scenario } from './scenario';
import { openTab, pressButton, waitForText } from './steps';

/** A step that is not a function names a button to press. */
export type Step = string | RegExp | Scenario['runSteps'];

type ScenarioOptions = Omit<Scenario, 'name' | 'runSteps'>;

/** Each scenario of the returned factory opens the tab, runs `steps` and waits for `expectedText`. */
export function createScenarioFactory(tabName: string, defaults?: ScenarioOptions) {
  return (
    name: string,
    steps: Step[],
    expectedText: string,
    options?: ScenarioOptions,
  ): Scenario => ({
    name,
    ...defaults,
    ...options,
    async runSteps(page) {
      await openTab(page, tabName);
      for (const step of steps) {
        await (typeof step === 'function' ? step(page) : pressButton(page, step));
      }
      await waitForText(page, expectedText);
    },
  });
}
