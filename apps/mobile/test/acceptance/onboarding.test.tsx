import { screen } from '@testing-library/react-native';
import {
  acceptConsents,
  answerRequiredQuestions,
  continueFromIbsToConsent,
  continueToSteps,
  finishOnboarding,
  getStoredProfile,
} from '../onboardingSteps';
import { renderSignedInApp } from '../renderApp';
import { enterText, pressButton, pressControl } from '../userSteps';

it('completes onboarding for a user with newly diagnosed celiac disease', async () => {
  const app = await renderSignedInApp({ profile: null });

  await pressControl('radio', /Strictly gluten-free/);
  await pressControl('radio', 'Diagnosed');
  await continueToSteps('Do you eat gluten-free oats?');
  await pressControl('radio', /Yes, I eat them/);
  await continueToSteps('Do you have IBS?');
  await pressControl('radio', /I don’t have IBS/);
  await continueFromIbsToConsent();
  await acceptConsents();
  expect(screen.getByText('Likely gluten-free')).toBeOnTheScreen();
  await pressControl('radio', 'Crisps');
  expect(screen.getByText(/With coeliac disease, traces matter/)).toBeOnTheScreen();
  await finishOnboarding();

  expect(getStoredProfile(app.session)).toMatchObject({
    dietType: 'strict',
    celiacStatus: 'diagnosed',
    eatsGlutenFreeOats: true,
    hasIbs: false,
    fodmapGroups: [],
  });
});

it('completes onboarding for a user with IBS', async () => {
  const app = await renderSignedInApp({ profile: null });

  await pressControl('radio', /No restriction/);
  await continueToSteps('Do you have IBS?');
  await pressControl('radio', /I have IBS/);
  await pressControl('radio', 'Constipation');
  await pressControl('radio', 'Not tested');
  expect(screen.getByText(/Ask a doctor about a test before cutting it out/)).toBeOnTheScreen();
  await pressControl('checkbox', /Mannitol/);
  await continueToSteps('Any other foods you avoid?');
  await pressControl('checkbox', 'Milk');
  await continueToSteps('Which symptoms matter?');
  await pressButton('Remove Tiredness');
  await enterText('Your own symptom', ' back  ache');
  await continueToSteps('Before you start');
  await acceptConsents();
  expect(screen.getByText(/Fructose in honey/)).toBeOnTheScreen();
  expect(screen.getByText('On your avoid list')).toBeOnTheScreen();
  await finishOnboarding();

  expect(getStoredProfile(app.session)).toMatchObject({
    celiacStatus: 'not_tested',
    hasIbs: true,
    ibsPattern: 'constipation',
    fodmapGroups: ['fructans', 'gos', 'lactose', 'fructose', 'sorbitol'],
    excludedIngredients: [{ foodId: 'milk', name: 'milk' }],
    trackedSymptoms: ['Constipation', 'Stomach pain', 'Bloating', 'Wind', 'Back ache'],
  });
});

it('completes onboarding for a user who gives only the required answers', async () => {
  const app = await renderSignedInApp({ profile: null });

  await answerRequiredQuestions();
  await acceptConsents();
  expect(screen.getByLabelText('Step 6 of 6')).toBeOnTheScreen();
  expect(screen.getByText(/You are not avoiding gluten/)).toBeOnTheScreen();
  await finishOnboarding();

  expect(getStoredProfile(app.session)).toMatchObject({
    dietType: 'none',
    celiacStatus: null,
    hasIbs: false,
    excludedIngredients: [],
    trackedSymptoms: ['Bloating', 'Stomach pain', 'Tiredness'],
  });
});
