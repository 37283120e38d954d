import { analyzePatterns, listResults } from '@platesift/domain/patterns';
import { fieldsSchemaByCollection } from '@platesift/domain/records';
import { startOfDay } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createDemoRecords } from './demoRecords';

describe.each(['2027-01-08T00:05', '2027-07-20T23:30'])('demo records at %s', (localTime) => {
  const now = new Date(localTime);
  const records = createDemoRecords({ nowMs: now.getTime(), venues: [] });
  const [entries, analyses] = ['entries', 'analyses'].map(
    (name) =>
      new Map(
        records
          .filter(({ collection }) => collection === name)
          .map(({ id, fields }) => [id, fields]),
      ),
  );

  it('match their schemas', () => {
    const invalidRecords = records.filter(
      ({ collection, fields }) => !fieldsSchemaByCollection[collection].safeParse(fields).success,
    );

    expect(invalidRecords).toEqual([]);
  });

  it('end between midnight and now', () => {
    const latestTime = Math.max(...[...entries.values()].map(({ occurredAt }) => occurredAt));

    expect(latestTime).toBeGreaterThanOrEqual(startOfDay(now).getTime());
    expect(latestTime).toBeLessThanOrEqual(now.getTime());
  });

  it.each([30, 90])('have stronger evidence only for milk over %i days', (windowDays) => {
    const query = {
      windowDays,
      referenceTime: now.getTime(),
      utcOffsetMinutes: -now.getTimezoneOffset(),
    };

    const results = listResults(analyzePatterns({ entries, analyses }, query));

    expect(
      results.filter(({ evidence }) => evidence === 'stronger').map(({ trigger }) => trigger.name),
    ).toEqual(['milk']);
  });
});
