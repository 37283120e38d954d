import { randomUUID } from 'node:crypto';
import { createEntryFields } from '@platesift/domain/diary';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { grantPremium } from '../../../test/accountState';
import { createChange, createTombstone } from '../../../test/records';
import { getOutcome } from '../../../test/responses';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer();
const SUMMARY_URL = '/ai/pattern-summary';
const QUERY = { windowDays: 30, referenceTime: Date.now(), utcOffsetMinutes: 0 };

function createMealAndReaction(daysAgo) {
  const occurredAt = QUERY.referenceTime - daysAgo * millisecondsInDay;
  const onsetAt = occurredAt + 180 * millisecondsInMinute;
  return [
    { type: 'drink', occurredAt, text: 'milk' },
    {
      type: 'reaction',
      occurredAt: onsetAt,
      reactions: [{ symptom: 'Bloating', severity: 3, onsetAt }],
    },
  ].map((fields) => createChange('entries', createEntryFields({ ...fields, utcOffsetMinutes: 0 })));
}

async function createPremiumDiary() {
  const user = await server.signIn();
  await grantPremium(server.database, user.id);
  const changes = [2, 9, 16, 23, 58].flatMap(createMealAndReaction);
  await user.syncChanges(changes);
  return { user, changes };
}

it('summarizes the synced entries of the window and of the previous one', async () => {
  const { user } = await createPremiumDiary();

  const [trend, result] = (await user.callAi(SUMMARY_URL, QUERY)).json().sections;

  expect(trend.text).toContain('4 reactions in the last 30 days, against 1');
  expect(result.title).toBe('Milk: a possible link with bloating');
});

it('omits deleted entries', async () => {
  const { user, changes } = await createPremiumDiary();
  await user.syncChanges(changes.slice(0, 2).map(createTombstone));

  expect((await user.callAi(SUMMARY_URL, QUERY)).body).toContain('3 of 3 reactions');
});

it("omits another user's entries", async () => {
  await createPremiumDiary();
  const { user } = await createPremiumDiary();

  expect((await user.callAi(SUMMARY_URL, QUERY)).body).toContain('4 of 4 reactions');
});

it('answers a retry with the stored summary', async () => {
  const { user, changes } = await createPremiumDiary();
  const idempotencyKey = randomUUID();
  const firstResponse = await user.callAi(SUMMARY_URL, QUERY, idempotencyKey);
  await user.syncChanges(changes.map(createTombstone));

  expect((await user.callAi(SUMMARY_URL, QUERY, idempotencyKey)).json()).toEqual(
    firstResponse.json(),
  );
});

it('refuses a free user without charging a call', async () => {
  const user = await server.signIn();

  expect(getOutcome(await user.callAi(SUMMARY_URL, QUERY))).toBe('402 premium_required');
  expect((await user.readUser()).remainingCallCount).toBe(10);
});

it('refuses an unsupported windowDays', async () => {
  const { user } = await createPremiumDiary();

  expect(getOutcome(await user.callAi(SUMMARY_URL, { ...QUERY, windowDays: 365 }))).toBe(
    '400 invalid_request',
  );
});
