import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';
import { enterText, pressButton, pressControl, scrollToText, waitForText } from '../steps';

type Steps = Scenario['runSteps'];

/** The answers of a user with celiac disease and IBS, in the order of the steps. */
const STEP_ANSWERS: [role: 'radio' | 'checkbox', name: string | RegExp][][] = [
  [
    ['radio', /Strictly gluten-free/],
    ['radio', 'Diagnosed'],
  ],
  [['radio', /Yes, I eat them/]],
  [
    ['radio', /I have IBS/],
    ['radio', 'Mixed'],
    ['checkbox', /Mannitol/],
  ],
  [
    ['checkbox', 'Milk'],
    ['checkbox', 'Onion'],
  ],
  [],
  [
    ['checkbox', /medical disclaimer/],
    ['checkbox', /store my health data/],
  ],
  [],
];

/** Answers every step up to `stepNumber`, counted from 1, and stays on that step. */
async function answerSteps(page: Page, stepNumber: number): Promise<void> {
  for (const [index, answers] of STEP_ANSWERS.slice(0, stepNumber).entries()) {
    if (index > 0) await pressButton(page, 'Continue');
    await page.getByLabel(`Step ${index + 1} of`).waitFor();
    for (const [role, name] of answers) await pressControl(page, role, name);
  }
}

function createScenario(state: string, stepNumber: number, runAdditionalSteps?: Steps): Scenario {
  return {
    name: `onboarding-${state}`,
    account: { profile: null },
    async runSteps(page) {
      await waitForText(page, 'How do you handle gluten?');
      await answerSteps(page, stepNumber);
      await runAdditionalSteps?.(page);
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('diet-unanswered', 0, async (page) => {
    await pressButton(page, 'Continue');
    await waitForText(page, 'Choose one to continue');
  }),
  createScenario('diet-untested', 1, (page) => pressControl(page, 'radio', 'Not tested')),
  createScenario('gluten-details', 2),
  createScenario('ibs-unanswered', 2, async (page) => {
    await pressButton(page, 'Continue');
    await waitForText(page, 'Do you have IBS?');
  }),
  createScenario('ibs-answered', 3, (page) => scrollToText(page, 'Do you have IBS?')),
  createScenario('ibs-fodmaps', 3, (page) => scrollToText(page, 'Lactose')),
  createScenario('excluded-ingredients', 4, async (page) => {
    await enterText(page, 'Another food', 'mushrooms');
    await pressButton(page, 'Add');
  }),
  createScenario('symptoms', 5),
  createScenario('consent-missing', 6, async (page) => {
    await pressControl(page, 'checkbox', /store my health data/);
    await waitForText(page, 'We can’t keep your diary');
  }),
  createScenario('summary', 7),
  createScenario('summary-sample', 7, async (page) => {
    await pressControl(page, 'radio', 'Crisps');
    await scrollToText(page, 'For IBS');
  }),
];
