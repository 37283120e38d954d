import { PROFILE_ID } from '@platesift/domain/records';
import { screen } from '@testing-library/react-native';
import type { Session } from '@/runtime/session';
import { pressButton, pressControl } from './userSteps';

export function getStoredProfile(session: Session) {
  return session.records.state.getState().profiles.records.get(PROFILE_ID);
}

/** Presses Continue once for each of `headings`, and waits for that heading. */
export async function continueToSteps(...headings: string[]) {
  for (const heading of headings) {
    await pressButton('Continue');
    await screen.findByText(heading);
  }
}

export function continueFromIbsToConsent() {
  return continueToSteps(
    'Any other foods you avoid?',
    'Which symptoms matter?',
    'Before you start',
  );
}

export async function acceptConsents() {
  await pressControl('checkbox', 'I accept the medical disclaimer');
  await pressControl('checkbox', 'You may store my health data');
  await continueToSteps('You’re all set');
}

export async function finishOnboarding() {
  await pressButton('Open my diary');
  await screen.findByRole('tab', { name: 'Diary', selected: true });
}

/** Gives only the required answers, and stops on the consent step. */
export async function answerRequiredQuestions() {
  await pressControl('radio', /No restriction/);
  await continueToSteps('Do you have IBS?');
  await pressControl('radio', /I don’t have IBS/);
  await continueFromIbsToConsent();
}
