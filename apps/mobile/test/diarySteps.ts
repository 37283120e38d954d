import { EMPTY_ENTRY_DRAFT, type EntryDraft } from '@platesift/domain/diary';
import { screen } from '@testing-library/react-native';
import type { Session } from '@/runtime/session';
import { createEntry } from '@/stores/diary/entryActions';
import type { TestDevice } from './renderApp';
import { enterText, openTab, pressButton, pressControl } from './userSteps';

/** Returns a `seed` option. A draft is a meal at the current time unless it says otherwise. */
export function seedEntries(...drafts: Partial<EntryDraft>[]) {
  return async (session: Session) => {
    for (const draft of drafts) await createEntry(session, { ...EMPTY_ENTRY_DRAFT, ...draft });
  };
}

/** Returns a `configureDevice` option. */
export function setClock(isoTime: string, timeZone = 'UTC') {
  return ({ clock }: TestDevice) => {
    clock.setTime(isoTime);
    clock.timeZone = timeZone;
  };
}

export function listEntries(session: Session) {
  return [...session.records.state.getState().entries.records.values()];
}

export async function openLog(type: 'Drink' | 'Reaction' | 'Note') {
  await openTab('Log');
  await pressControl('radio', type);
}

export async function enterMeal(text: string) {
  await openTab('Log');
  await enterText('What did you eat?', text);
}

export async function logMeal(text: string) {
  await enterMeal(text);
  await pressButton('Save meal');
}

export async function attachPhoto(source = 'Take a photo') {
  await pressButton('Add photo');
  await pressButton(source);
  await screen.findByText('Remove photo');
}
