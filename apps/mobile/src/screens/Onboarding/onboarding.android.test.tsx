import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { continueToSteps } from '../../../test/onboardingSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userSteps';

function pressHardwareBack() {
  return act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  await renderSignedInApp({ profile: null });
  await pressControl('radio', /Cutting down/);
  await continueToSteps('Do you eat gluten-free oats?');
});

it('returns to the previous step with its answer', async () => {
  await pressHardwareBack();

  expect(screen.getByRole('radio', { name: /Cutting down/ })).toBeChecked();
});

it('closes an open guide without changing the step', async () => {
  await pressButton(/Where gluten hides/);
  await screen.findByText('Shared fryers');

  await pressHardwareBack();

  expect(screen.queryByText('Shared fryers')).toBeNull();
  expect(screen.getByText('Do you eat gluten-free oats?')).toBeOnTheScreen();
});
