import { createEntryFields } from '@platesift/domain/diary';
import { resolveFoodName } from '@platesift/domain/foods';
import { analyzePatterns } from '@platesift/domain/patterns';
import { millisecondsInDay } from 'date-fns/constants';
import { createProfileFields } from '../../../../test/profileFields';
import { renderReport } from './renderReport';

const QUERY = {
  windowDays: 30,
  referenceTime: Date.parse('2026-06-30T12:00Z'),
  utcOffsetMinutes: 0,
};
const MACROS = { kcal: 480, proteinG: 20, carbsG: 50, fatG: 22 };

function createEntries(name, symptom) {
  return [2, 9, 16].flatMap((daysAgo) => {
    const time = {
      occurredAt: QUERY.referenceTime - daysAgo * millisecondsInDay,
      utcOffsetMinutes: 0,
    };
    return [
      createEntryFields({
        type: 'meal',
        ...time,
        text: name,
        confirmedIngredients: [{ ...resolveFoodName(name), name }],
        copiedMacros: MACROS,
      }),
      createEntryFields({
        type: 'reaction',
        ...time,
        text: name,
        reactions: [{ symptom, severity: 3, onsetAt: time.occurredAt }],
      }),
    ];
  });
}

function renderEntries(entries, profile = {}) {
  const diary = { entries: new Map(Object.entries(entries)), analyses: new Map() };
  return renderReport(diary, analyzePatterns(diary, QUERY), createProfileFields(profile));
}

it.each([
  'Strictly gluten-free',
  'Bloating, worst severity each day',
  '<b>Milk</b>',
  'Limits',
  'Sunday, June 28, 2026',
  'Bloating (3/5)',
  '480 kcal',
])('contains %j', (expectedText) => {
  expect(renderEntries(createEntries('milk', 'Bloating'))).toContain(expectedText);
});

it("escapes the user's text in elements and attributes", () => {
  const text = '"><em>fish & chips';

  const report = renderEntries(createEntries(text, text), {
    trackedSymptoms: [text],
    excludedIngredients: [{ name: text }],
  });

  expect(report).not.toContain('<em>');
  expect(report).toContain('&quot;&gt;&lt;em&gt;fish &amp; chips');
});

it('names the watched FODMAP groups of each meal', () => {
  const profile = { hasIbs: true, fodmapGroups: ['lactose'] };

  expect(renderEntries(createEntries('milk', 'Bloating'), profile)).toContain(
    'milk · <b>Lactose</b>',
  );
});

it('omits calories and macros when hideCalories is on', () => {
  expect(renderEntries(createEntries('milk', 'Bloating'), { hideCalories: true })).not.toMatch(
    /kcal|protein/,
  );
});

it('says that an empty diary has no entries', () => {
  expect(renderEntries([])).toContain('Nothing was logged in this period.');
});
