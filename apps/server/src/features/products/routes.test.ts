import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, useTestServer } from '../../../test/testServer';
import { productSubmissions } from '../../database/schema/products';

const PRODUCT_PATH = '/products/0012345678905';
const GLUTEN_TEXT = 'Ingredients: wheat flour, sugar, salt.';
const GLUTEN_FREE_TEXT = 'Gluten free. Ingredients: rice, sugar, salt.';

const server = useTestServer();
beforeEach(async () => {
  await server.database.delete(productSubmissions);
});

/** Submits as a new user, and returns that user. */
async function submitText(ingredientsText: string, name = '') {
  const user = await server.signIn();
  await user.put(`${PRODUCT_PATH}/submission`, { name, ingredientsText });
  return user;
}

async function lookUpAsNewUser(path = PRODUCT_PATH) {
  return (await (await server.signIn()).get(path)).json();
}

describe('GET /products/:barcode', () => {
  it.each([
    ['0012345678905', 'not_found'],
    ['0012345678906', 'invalid_request'],
    ['biscuits', 'invalid_request'],
  ])('answers %s with %s', async (barcode, code) => {
    expect(await lookUpAsNewUser(`/products/${barcode}`)).toMatchObject({ code });
  });

  it.each(['012345678905', '0-12345-67890-5'])('finds the product as %s', async (barcode) => {
    await submitText(GLUTEN_TEXT, 'Biscuits');

    expect(await lookUpAsNewUser(`/products/${barcode}`)).toMatchObject({
      barcode: '0012345678905',
      name: 'Biscuits',
      ingredientsText: GLUTEN_TEXT,
      verdict: 'contains',
    });
  });

  it("does not reassure on one other user's submission", async () => {
    await submitText(GLUTEN_FREE_TEXT);

    expect(await lookUpAsNewUser()).toMatchObject({
      verdict: 'unknown',
      incompleteCause: 'unconfirmed_record',
    });
  });

  it('reassures when two accounts agree', async () => {
    await submitText(GLUTEN_FREE_TEXT);
    await submitText(GLUTEN_FREE_TEXT);

    expect(await lookUpAsNewUser()).toMatchObject({
      verdict: 'likely_free',
      incompleteCause: null,
    });
  });

  it('keeps a warning that many newer submissions contradict', async () => {
    await submitText(GLUTEN_TEXT);
    for (let count = 0; count < 6; count += 1) await submitText(GLUTEN_FREE_TEXT);

    expect(await lookUpAsNewUser()).toMatchObject({
      verdict: 'contains',
      hasConflict: true,
      sourceScanCount: 7,
    });
  });

  it('does not reassure on submissions older than a year', async () => {
    await submitText(GLUTEN_FREE_TEXT);
    await submitText(GLUTEN_FREE_TEXT);
    advanceClock(370 * millisecondsInDay);

    expect(await lookUpAsNewUser()).toMatchObject({
      verdict: 'unknown',
      incompleteCause: 'outdated_record',
    });
  });

  it("keeps a deleted account's warning without its identity", async () => {
    await (await submitText(GLUTEN_TEXT)).delete('/me');

    expect(await server.database.select().from(productSubmissions)).toMatchObject([
      { submitterId: null },
    ]);
    expect(await lookUpAsNewUser()).toMatchObject({ verdict: 'contains' });
  });
});

describe('PUT /products/:barcode/submission', () => {
  async function replaceSubmission(ingredientsText: string) {
    const user = await submitText(GLUTEN_TEXT, 'Biscuits');
    return (await user.put(`${PRODUCT_PATH}/submission`, { name: '', ingredientsText })).json();
  }

  it("replaces the user's earlier submission", async () => {
    expect(await replaceSubmission(GLUTEN_FREE_TEXT)).toMatchObject({
      verdict: 'likely_free',
      sourceScanCount: 1,
    });
  });

  it('keeps the earlier name when none is given', async () => {
    expect(await replaceSubmission(GLUTEN_FREE_TEXT)).toMatchObject({ name: 'Biscuits' });
  });

  it.each([
    ['empty', ' '],
    ['not an ingredient list', 'Best before: see lid'],
    ['too long', 'rice, '.repeat(2000)],
  ])('refuses a text that is %s, and keeps the earlier submission', async (_name, text) => {
    expect(await replaceSubmission(text)).toMatchObject({ code: 'invalid_request' });
    expect(await lookUpAsNewUser()).toMatchObject({ ingredientsText: GLUTEN_TEXT });
  });
});
