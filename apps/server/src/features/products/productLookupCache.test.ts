import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { advanceClock, createSecondInstance, useTestServer } from '../../../test/testServer';
import { createClient } from '../../../test/testUser';

const server = useTestServer();
const CLEAN_SUBMISSION = { name: '', ingredientsText: 'Gluten-free. Ingredients: rice, salt.' };

const readVerdict = async (user, url) => (await user.get(url)).json().verdict;

/** Two accounts agree, and a third account's lookup puts the reassuring record in the cache. */
async function cacheReassuringRecord(url) {
  const [submitter, otherSubmitter] = [await server.signIn(), await server.signIn()];
  await submitter.put(`${url}/submission`, CLEAN_SUBMISSION);
  await otherSubmitter.put(`${url}/submission`, CLEAN_SUBMISSION);
  expect(await readVerdict(await server.signIn(), url)).toBe('likely_free');
  return submitter;
}

it("does not serve a submitter's cached record to another user", async () => {
  const url = '/products/5000000000005';
  const submitter = await server.signIn();
  await submitter.put(`${url}/submission`, CLEAN_SUBMISSION);

  expect(await readVerdict(submitter, url)).toBe('likely_free');
  expect(await readVerdict(await server.signIn(), url)).toBe('unknown');
});

it('replaces a cached record when another instance stores a warning', async () => {
  const url = '/products/5000000000012';
  const { token } = await cacheReassuringRecord(url);
  const client = createClient(await createSecondInstance(server), token);

  await client.put(`${url}/submission`, { name: '', ingredientsText: 'Wheat flour, salt' });

  expect(await readVerdict(await server.signIn(), url)).toBe('contains');
});

it('replaces a cached record when its submissions become outdated', async () => {
  const url = '/products/5000000000029';
  await cacheReassuringRecord(url);

  advanceClock(366 * millisecondsInDay);

  expect(await readVerdict(await server.signIn(), url)).toBe('unknown');
});
