import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createEntryFields } from '../diary';
import { DEFAULT_DIET_SETTINGS } from '../records';
import { createDiaryCsv } from './diaryCsv';

const OCCURRED_AT = Date.parse('2026-06-01T23:30Z');

function createCsv(entries, analyses = []) {
  const entryFields = entries.map((entry) =>
    createEntryFields({ type: 'note', occurredAt: OCCURRED_AT, utcOffsetMinutes: 0, ...entry }),
  );
  const diary = {
    entries: new Map(Object.entries(entryFields)),
    analyses: new Map(Object.entries(analyses)),
  };
  return createDiaryCsv(diary, DEFAULT_DIET_SETTINGS);
}

function exportRows(entries, analyses) {
  return Papa.parse(createCsv(entries, analyses), { header: true, delimiter: ',', newline: '\r\n' })
    .data;
}

it('writes only a byte order mark and the header for an empty diary', () => {
  expect(createCsv([])).toMatch(/^\uFEFFDate,Time,UTC offset,[^\n]+$/);
});

it('has a row for every entry type, oldest first', () => {
  const entries = ['meal', 'drink', 'reaction', 'note'].map((type, index) => ({
    type,
    occurredAt: Date.UTC(2026 - index, 0),
  }));

  expect(exportRows(entries).map((row) => row.Type)).toEqual(['note', 'reaction', 'drink', 'meal']);
});

it.each([
  [0, { Date: '2026-06-01', Time: '23:30', 'UTC offset': 'UTC+00:00' }],
  [345, { Date: '2026-06-02', Time: '05:15', 'UTC offset': 'UTC+05:45' }],
  [-210, { Date: '2026-06-01', Time: '20:00', 'UTC offset': 'UTC-03:30' }],
])('writes the local time at offset %i', (utcOffsetMinutes, expected) => {
  expect(exportRows([{ utcOffsetMinutes }])).toMatchObject([expected]);
});

it('writes the symptoms of a reaction', () => {
  const reactions = [
    { symptom: 'Wind', severity: 2, onsetAt: OCCURRED_AT },
    { symptom: 'Nausea', severity: 4, onsetAt: OCCURRED_AT },
  ];

  expect(exportRows([{ type: 'reaction', reactions, stoolType: 6 }])).toMatchObject([
    { Symptoms: 'Wind (2/5); Nausea (4/5)', 'Highest severity': '4', 'Bristol stool type': '6' },
  ]);
});

it('writes the ingredients, risk and macros of an analyzed meal', () => {
  const ingredients = [
    { foodId: 'pasta', name: 'pasta' },
    { foodId: 'tomato', name: 'tomato' },
  ];
  const analysis = {
    analysisRequestId: 'request',
    ingredients,
    kcal: 500,
    proteinG: 12.5,
    carbsG: 70,
    fatG: 0,
  };

  expect(exportRows([{ type: 'meal', analysisRequestId: 'request' }], [analysis])).toMatchObject([
    {
      Ingredients: 'pasta; tomato',
      'Gluten risk': 'high',
      'Risk reasons': expect.stringContaining('wheat'),
      'Energy (kcal)': '500',
      'Protein (g)': '12.5',
      'Carbohydrate (g)': '70',
      'Fat (g)': '0',
    },
  ]);
});

it.each([
  ['rice', ''],
  ['pasta', 'high'],
])('writes the parsed ingredient of unanalyzed %s with the risk %j', (text, expectedRisk) => {
  expect(exportRows([{ type: 'meal', text }])).toMatchObject([
    { Ingredients: text, 'Gluten risk': expectedRisk, 'Energy (kcal)': '' },
  ]);
});

it.each(['eggs, bacon', 'a "small" one', 'first\nsecond', 'first\r\nsecond', 'crème brûlée 🍮'])(
  'preserves the text %j',
  (text) => {
    expect(exportRows([{ text }])).toMatchObject([{ Text: text }]);
  },
);

it.each(['=1+1', '+44', '- eggs\n- toast', '@home', ' =1+1', '\t=1+1'])(
  'prefixes %j so that a spreadsheet keeps it as text',
  (text) => {
    expect(exportRows([{ text }])).toMatchObject([{ Text: `'${text}` }]);
  },
);
