import type { ProfileFields } from '@platesift/domain/records';
import type { Scenario } from '../scenario';
import { enterText, pressButton, pressControl, scrollToText, waitForText } from '../steps';

const profile: Partial<ProfileFields> = {
  celiacStatus: 'diagnosed',
  hasIbs: true,
  ibsPattern: 'mixed',
  fodmapGroups: ['fructans', 'lactose', 'fructose'],
  excludedIngredients: [{ name: 'milk' }, { name: 'onion' }, { name: 'xanthan gum' }],
};

function createScenario(name: string, runAdditionalSteps: Scenario['runSteps']): Scenario {
  return {
    name,
    account: { profile },
    async runSteps(page) {
      await pressButton(page, 'Profile');
      await runAdditionalSteps(page);
    },
  };
}

function createRowScenario(name: string, rowName: string | RegExp, expectedText: string): Scenario {
  return createScenario(name, async (page) => {
    await pressButton(page, rowName);
    await waitForText(page, expectedText);
  });
}

export const scenarios: Scenario[] = [
  createScenario('profile-top', (page) => waitForText(page, 'Diet and symptoms')),
  createScenario('profile-preferences', (page) => scrollToText(page, 'Hide calories')),
  createScenario('profile-bottom', (page) => scrollToText(page, 'Sign out')),
  createRowScenario('profile-sign-out', 'Sign out', 'Stay signed in'),
  createScenario('profile-sign-out-unsynced', async (page) => {
    await page.context().setOffline(true);
    await pressControl(page, 'switch', /Hide calories/);
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Yes, sign out');
    await waitForText(page, 'Keep and sign out');
  }),
  createRowScenario('profile-editor-gluten', /^Gluten/, 'gluten-free oats'),
  createRowScenario('profile-editor-ibs', /^IBS/, 'usual pattern'),
  createRowScenario('profile-editor-excluded-ingredients', /^Foods I avoid/, 'Another food'),
  createScenario('profile-editor-symptoms-long-name', async (page) => {
    await pressButton(page, /^Symptoms/);
    await pressButton(page, 'Reorder');
    await enterText(page, 'Your own symptom', 'A heavy feeling under the ribs after a large meal');
    await scrollToText(page, '40 characters or fewer');
  }),
  createRowScenario('guide-hidden-gluten', 'Where gluten hides', 'Soy sauce'),
  createRowScenario('guide-fodmaps', 'FODMAPs explained', 'The six groups'),
  createRowScenario('guide-celiac-testing', 'Coeliac testing', 'NG20'),
  createRowScenario('guide-warning-signs', 'When to see a doctor', 'Severe pain'),
  createRowScenario('medical-disclaimer-default', 'Medical disclaimer', 'You accepted this'),
  createRowScenario('privacy-default', 'Privacy', 'What we store'),
  createRowScenario('about-default', 'About', 'OpenStreetMap'),
];
