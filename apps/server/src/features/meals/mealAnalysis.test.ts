import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { setUsedCallCount } from '../../../test/accountState';
import { fakeFoodPhotoRecognizer, RECOGNIZED_FOODS } from '../../../test/fakeFoodPhotoRecognizer';
import { createJpeg } from '../../../test/images';
import { pauseNextRecognition } from '../../../test/pausedRecognition';
import { createChange, createEdit, createTombstone } from '../../../test/records';
import { getOutcome } from '../../../test/responses';
import { readAllTables } from '../../../test/testDatabase';
import { useTestServer } from '../../../test/testServer';
import { ApiError } from '../../http/ApiError';

const server = useTestServer();

const analyzeEntry = (user, { id, fields }) =>
  user.callAi('/ai/analyze-meal', { entryId: id }, fields.analysisRequestId);
const editText = (entry, text) => createEdit(entry, { text, analysisRequestId: randomUUID() });

async function logMeal({ hasPhoto = false, ...fields } = {}) {
  const user = await server.signIn();
  const photoKey = hasPhoto ? await user.uploadPhoto(await createJpeg()) : null;
  const entry = createChange('entries', { analysisRequestId: randomUUID(), photoKey, ...fields });
  const { cursor } = await user.syncChanges([entry]);
  return { user, entry, cursor };
}

describe('text', () => {
  it('finds a high risk from wheat in pasta with pesto', async () => {
    const { user, entry } = await logMeal({ text: 'pasta with pesto' });

    const analysis = (await analyzeEntry(user, entry)).json();

    expect(analysis).toMatchObject({ id: entry.id, glutenRisk: 'high' });
    expect(analysis.riskReasons.join()).toMatch(/wheat/i);
    expect(analysis.kcal).toBeGreaterThan(0);
  });

  it.each([
    [false, 'possible'],
    [true, 'low'],
  ])("applies the profile's eatsGlutenFreeOats=%s", async (eatsGlutenFreeOats, expectedRisk) => {
    const { user, entry } = await logMeal({ text: 'gluten-free oats' });
    await user.syncChanges([createChange('profiles', { eatsGlutenFreeOats })]);

    expect((await analyzeEntry(user, entry)).json().glutenRisk).toBe(expectedRisk);
  });

  it.each([
    ['a note', { type: 'note' }],
    ['a meal without text or photo', { text: ' ' }],
  ])('refuses %s', async (_name, fields) => {
    const { user, entry } = await logMeal(fields);

    expect(getOutcome(await analyzeEntry(user, entry))).toBe('400 invalid_request');
  });
});

describe('photo', () => {
  it('gives only suggestions and an unknown risk without text', async () => {
    const { user, entry } = await logMeal({ text: '', hasPhoto: true });

    expect((await analyzeEntry(user, entry)).json()).toMatchObject({
      ingredients: [],
      suggestedIngredients: RECOGNIZED_FOODS,
      glutenRisk: 'unknown',
      kcal: null,
    });
  });

  it('does not suggest a food that the text names', async () => {
    const { user, entry } = await logMeal({ text: 'egg and spinach', hasPhoto: true });

    const { suggestedIngredients } = (await analyzeEntry(user, entry)).json();

    expect(suggestedIngredients).toEqual([{ foodId: 'potato', name: 'potato' }]);
  });

  it('analyzes the text when the photo is missing', async () => {
    const { user, entry } = await logMeal({ text: 'toast', photoKey: randomUUID() });

    expect((await analyzeEntry(user, entry)).json().glutenRisk).toBe('high');
  });

  it.each([
    ['toast', '200'],
    ['', '503 recognition_unavailable'],
  ])('answers text %j with %s when the recognizer is unavailable', async (text, expected) => {
    const { user, entry } = await logMeal({ text, hasPhoto: true });
    const error = new ApiError('recognition_unavailable', 'The queue is full');
    vi.spyOn(fakeFoodPhotoRecognizer, 'recognizeFoods').mockRejectedValue(error);

    expect(getOutcome(await analyzeEntry(user, entry))).toBe(expected);
  });
});

describe('quota', () => {
  it('charges once for a repeated request', async () => {
    const { user, entry } = await logMeal();
    const analysis = (await analyzeEntry(user, entry)).json();

    expect((await analyzeEntry(user, entry)).json()).toEqual(analysis);
    expect((await user.readUser()).remainingCallCount).toBe(9);
  });

  it('charges nothing when no food is found', async () => {
    const { user, entry } = await logMeal({ text: '', photoKey: randomUUID() });

    expect(getOutcome(await analyzeEntry(user, entry))).toBe('200');
    expect((await user.readUser()).remainingCallCount).toBe(10);
  });

  it('keeps the entry without an analysis at the limit', async () => {
    const { user, entry } = await logMeal();
    await setUsedCallCount(server.database, user.id, 10);

    expect(getOutcome(await analyzeEntry(user, entry))).toBe('402 ai_quota_exceeded');
    expect((await user.syncChanges()).changes).toEqual([entry]);
  });
});

describe('sync', () => {
  it('delivers the analysis without a new version of the entry', async () => {
    const { user, entry, cursor } = await logMeal();

    await analyzeEntry(user, entry);

    const { changes } = await user.syncChanges([], cursor);
    expect(changes).toMatchObject([{ collection: 'analyses', id: entry.id }]);
  });

  it('supersedes the previous analysis even within one millisecond', async () => {
    vi.setSystemTime(Date.now());
    const { user, entry } = await logMeal();
    const { updatedAt } = (await analyzeEntry(user, entry)).json();
    const edit = editText(entry, 'apple');
    await user.syncChanges([edit]);

    const analysis = (await analyzeEntry(user, edit)).json();

    expect(analysis).toMatchObject({ glutenRisk: 'low', updatedAt: updatedAt + 1 });
  });

  it.each([
    ['edited', (entry) => editText(entry, 'apple'), '409 idempotency_conflict'],
    ['deleted', createTombstone, '404 not_found'],
  ])('discards the analysis of an entry that is %s meanwhile', async (_name, change, expected) => {
    const { user, entry } = await logMeal({ hasPhoto: true });
    const pausedCall = await pauseNextRecognition(() => analyzeEntry(user, entry));
    const laterVersion = change(entry);
    await user.syncChanges([laterVersion]);

    expect(getOutcome(await pausedCall.finish())).toBe(expected);
    expect((await user.syncChanges()).changes).toEqual([laterVersion]);
    expect((await user.readUser()).remainingCallCount).toBe(10);
  });

  it("analyzes an earlier input again when another device's edit brings it back", async () => {
    const { user, entry } = await logMeal({ text: 'toast' });
    await analyzeEntry(user, entry);
    const edit = editText(entry, 'apple');
    await user.syncChanges([edit]);
    await analyzeEntry(user, edit);
    await user.syncChanges([createEdit(entry, { stoolType: 4 }, edit.updatedAt + 1)]);

    expect((await analyzeEntry(user, entry)).json().glutenRisk).toBe('high');
  });

  it('keeps no copy of the analysis after its entry is deleted', async () => {
    const { user, entry } = await logMeal({ text: 'couscous' });
    await analyzeEntry(user, entry);

    await user.syncChanges([createTombstone(entry)]);

    expect(JSON.stringify(await readAllTables(server.database))).not.toMatch(/couscous/i);
  });
});
