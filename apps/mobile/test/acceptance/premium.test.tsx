import { screen } from '@testing-library/react-native';
import { renderPantry } from '../recipeSteps';
import { pressButton } from '../userSteps';

it('shows the paywall for a pantry photo at the limit, and reads the photo after a purchase', async () => {
  await renderPantry({ usedCallCount: 10 });

  await pressButton('Take a photo');
  expect(await screen.findByText('No free analyses left')).toBeOnTheScreen();
  await pressButton('Subscribe for £3.99 a month');

  expect(await screen.findByText(/Spotted 3 ingredients/)).toBeOnTheScreen();
  expect(screen.queryByText('No free analyses left')).not.toBeOnTheScreen();
});
