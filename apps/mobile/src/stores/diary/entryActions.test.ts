import { EMPTY_ENTRY_DRAFT } from '@platesift/domain/diary';
import { PROFILE_ID } from '@platesift/domain/records';
import { createProfileFields } from '../../../test/profileFields';
import { createSignedInDevice } from '../../../test/runtime/TestDevice';
import { createEntry } from './entryActions';
import { selectEntriesByDay } from './selectors';

const DRAFT = {
  ...EMPTY_ENTRY_DRAFT,
  time: { occurredAt: Date.parse('2026-06-10T12:00Z'), utcOffsetMinutes: 0 },
};

it('requests no analysis for a note', async () => {
  const device = await createSignedInDevice();
  await device.session.records.createRecord('profiles', createProfileFields(), PROFILE_ID);

  const entryId = await createEntry(device.session, { ...DRAFT, type: 'note', text: 'rice' });

  expect(device.getEntry(entryId).analysisRequestId).toBeNull();
});

it('merges an offline reaction and another device’s meal into the same day', async () => {
  const offlineDevice = await createSignedInDevice();
  const onlineDevice = await createSignedInDevice(offlineDevice.email);
  offlineDevice.network.setConnected(false);

  await createEntry(offlineDevice.session, {
    ...DRAFT,
    type: 'reaction',
    reactions: [{ symptom: 'Bloating', severity: 3 }],
  });
  await createEntry(onlineDevice.session, { ...DRAFT, text: 'rice' });
  await onlineDevice.runSync();
  offlineDevice.network.setConnected(true);
  await offlineDevice.runSync();
  await onlineDevice.runSync();

  for (const { recordState } of [offlineDevice, onlineDevice]) {
    const days = [...selectEntriesByDay(recordState.entries.records).values()];
    expect(days.map((entries) => entries.map(({ type }) => type).sort())).toEqual([
      ['meal', 'reaction'],
    ]);
  }
});

it('returns emoji and non-Latin text from the database unchanged', async () => {
  const text = '🍣👨‍👩‍👧 寿司, борщ, فلافل, दाल';
  const reactions = [{ symptom: '腹痛 🤢', severity: 2 }];
  const device = await createSignedInDevice();

  const entryId = await createEntry(device.session, {
    ...DRAFT,
    type: 'reaction',
    text,
    reactions,
  });
  await device.runSync();

  const secondDevice = await createSignedInDevice(device.email);
  expect(secondDevice.getEntry(entryId)).toMatchObject({ text, reactions });
});
