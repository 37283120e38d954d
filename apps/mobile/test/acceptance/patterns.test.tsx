import { screen, within } from '@testing-library/react-native';
import { seedFullDiary, seedTriggerMeals } from '../patternDiaries';
import { renderSignedInApp } from '../renderApp';
import { pressButton, pressControl } from '../userSteps';

it.each([
  ['when only milk meals are logged', { seed: seedTriggerMeals }],
  [
    'among ordinary meals, for a free user with no calls left',
    { seed: seedFullDiary, usedCallCount: 10 },
  ],
])('lists milk as a possible link with a coCount of 4 %s', async (_, options) => {
  await renderSignedInApp(options);

  await pressButton('Patterns');
  await pressControl('radio', '30 days');

  const result = await screen.findByRole('button', {
    name: /^Milk, a possible link with bloating/,
  });
  expect(within(result).getByText(/^Before 4 of 4 reactions · lift 3\.\d×$/)).toBeOnTheScreen();
});
