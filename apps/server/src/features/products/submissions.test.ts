import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { getOutcome } from '../../../test/responses';
import { useTestServer } from '../../../test/testServer';
import { productSubmissions } from '../../database/schema/products';
import { upsertRows } from '../../database/upsertRows';
import { MAX_SUBMISSIONS_PER_ACCOUNT } from './submissions';

const SUBMITTED_BARCODE = '4006381333931';

const server = useTestServer();
let user;

const submitText = (barcode) =>
  user.put(`/products/${barcode}/submission`, { ingredientsText: 'Wheat flour, salt' });

beforeAll(async () => {
  user = await server.signIn();
  await submitText(SUBMITTED_BARCODE);
  const [row] = await server.database.select().from(productSubmissions);
  const otherRows = range(1, MAX_SUBMISSIONS_PER_ACCOUNT).map((index) => ({
    ...row,
    id: randomUUID(),
    barcode: String(index),
  }));
  await upsertRows(server.database, productSubmissions, otherRows);
});

it('refuses a new barcode from an account at its limit', async () => {
  expect(getOutcome(await submitText('0012345678905'))).toBe('403 storage_limit_reached');
});

it('lets that account replace a submission', async () => {
  expect(getOutcome(await submitText(SUBMITTED_BARCODE))).toBe('200');
});
