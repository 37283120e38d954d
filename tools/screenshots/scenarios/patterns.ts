import { createEntryFields } from '@platesift/domain/diary';
import type { DiaryEntryFields } from '@platesift/domain/records';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { chunk } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { createDemoEntries } from '../../../apps/server/dev/demo/demoEntries';
import type { AccountOptions } from '../accounts';
import type { Scenario } from '../scenario';
import { pressButton, pressControl, scrollToText, stallRequests, waitForText } from '../steps';

const MAX_SEEDED_RECORD_COUNT = 500;

const PREMIUM_ACCOUNT: AccountOptions = {
  isPremium: true,
  async seed(seeder) {
    for (const entries of chunk(createDemoEntries(Date.now()), MAX_SEEDED_RECORD_COUNT)) {
      await seeder.createRecords('entries', entries);
    }
  },
};

function createWheatEntries(): DiaryEntryFields[] {
  return [2, 7, 13, 21].flatMap((daysAgo) => {
    const occurredAt = Date.now() - daysAgo * millisecondsInDay;
    const onsetAt = occurredAt + 3 * millisecondsInHour;
    const reactions = [
      { symptom: 'Cramping low down on the left-hand side', severity: 4, onsetAt },
    ];
    return [
      createEntryFields({
        type: 'meal',
        occurredAt,
        utcOffsetMinutes: 0,
        text: 'Couscous with roasted butternut squash',
      }),
      createEntryFields({ type: 'reaction', occurredAt: onsetAt, utcOffsetMinutes: 0, reactions }),
    ];
  });
}

async function openPatterns(page: Page): Promise<void> {
  await pressButton(page, 'Patterns');
  await waitForText(page, 'Possible links with');
}

async function openSummary(page: Page): Promise<void> {
  await openPatterns(page);
  await pressButton(page, 'AI summary');
}

export const scenarios: Scenario[] = [
  { name: 'patterns-month', account: 'demo', runSteps: openPatterns },
  {
    name: 'patterns-expanded',
    account: 'demo',
    async runSteps(page) {
      await openPatterns(page);
      await pressButton(page, /^Show \d weaker/);
      await scrollToText(page, /^Hide \d weaker/);
    },
  },
  {
    name: 'patterns-frequent-foods',
    account: 'demo',
    async runSteps(page) {
      await openPatterns(page);
      await scrollToText(page, 'Eaten too often to assess');
    },
  },
  ...[7, 90].map((windowDays): Scenario => ({
    name: `patterns-${windowDays}-days`,
    account: PREMIUM_ACCOUNT,
    async runSteps(page) {
      await openPatterns(page);
      await pressControl(page, 'radio', `${windowDays} days`);
      await page.getByRole('radio', { name: `${windowDays} days`, checked: true }).waitFor();
    },
  })),
  {
    name: 'patterns-empty',
    async runSteps(page) {
      await pressButton(page, 'Patterns');
      await waitForText(page, 'Log at least 5 reactions');
    },
  },
  {
    name: 'patterns-untested',
    account: {
      profile: { dietType: 'none', hasIbs: true, celiacStatus: 'not_tested' },
      seed: (seeder) => seeder.createRecords('entries', createWheatEntries()),
    },
    runSteps: openPatterns,
  },
  {
    name: 'patterns-share',
    account: 'demo',
    async runSteps(page) {
      await openPatterns(page);
      await pressButton(page, 'Share a report');
      await waitForText(page, 'Share your diary');
    },
  },
  {
    name: 'pattern-detail-stronger',
    account: 'demo',
    async runSteps(page) {
      await openPatterns(page);
      await pressButton(page, /^Milk, a possible link/);
      await waitForText(page, 'Usual delay');
    },
  },
  {
    name: 'pattern-detail-excluded',
    account: PREMIUM_ACCOUNT,
    async runSteps(page) {
      await openPatterns(page);
      await pressButton(page, /^Milk, a possible link/);
      await pressButton(page, 'Add to foods I avoid');
      await pressButton(page, 'On your avoid list');
      await waitForText(page, 'point out ticked foods');
    },
  },
  {
    name: 'pattern-summary-ready',
    account: PREMIUM_ACCOUNT,
    async runSteps(page) {
      await openSummary(page);
      await waitForText(page, 'Questions for your dietitian');
    },
  },
  {
    name: 'pattern-summary-loading',
    account: PREMIUM_ACCOUNT,
    preparePage: (page) => stallRequests(page, '/ai/'),
    async runSteps(page) {
      await openSummary(page);
      await page.getByLabel('Loading').waitFor();
    },
  },
  {
    name: 'pattern-summary-offline',
    account: PREMIUM_ACCOUNT,
    preparePage: (page) => page.route('**/ai/*', (route) => route.abort()),
    async runSteps(page) {
      await openSummary(page);
      await waitForText(page, 'can’t be reached');
    },
  },
];
