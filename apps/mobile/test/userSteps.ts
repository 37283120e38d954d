import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';
import type { MapRegion } from '@/services/map';
import { fetchSignInCode } from './server';

type Name = string | RegExp;

/** Waits until the control is visible and enabled, and presses it. */
export async function pressControl(role: string, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: 'Diary' | 'Scan' | 'Log' | 'Places' | 'Recipes') {
  return pressControl('tab', name);
}

/** Replaces the text of the field. */
export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Replaces the text of the field and presses the return key. */
export async function submitText(label: Name, text: string) {
  await enterText(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
}

export async function signIn(email: string) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await enterText('Sign-in code', await fetchSignInCode(email));
}

/** Confirms a time in the date-time picker, which must be open. */
export async function pickDateTime(isoTime: string) {
  await fireEventAsync.changeText(await screen.findByTestId('date-time-picker'), isoTime);
}

export async function swipeToDay(direction: 'previous' | 'next') {
  const pager = await screen.findByTestId('day-pager');
  const dayIndex = pager.props.dayIndex + (direction === 'next' ? 1 : -1);
  if (dayIndex <= pager.props.lastDayIndex) await fireEventAsync(pager, 'dayChange', dayIndex);
}

export async function moveMap(region: MapRegion) {
  await fireEventAsync(await screen.findByTestId('map'), 'userMove', region);
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => void DeviceEventEmitter.emit('appState:change', appState));
}
