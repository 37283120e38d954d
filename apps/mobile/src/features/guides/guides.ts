import { fodmapGroupSchema } from '@platesift/domain/records';
import { FODMAP_GROUP_DESCRIPTIONS } from '@platesift/domain/sensitivities';
import type { Article } from './ArticleContent';
import { FODMAP_ILLUSTRATIONS } from './fodmapIllustrations';

export const GUIDE_IDS = ['hidden_gluten', 'fodmaps', 'celiac_testing', 'warning_signs'] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

interface Guide extends Article {
  /** The origin of the guide's health statements. */
  sources?: string;
}

/** Health statements are limited to those listed in docs/gluten-rules.md. */
export const GUIDES: Record<GuideId, Guide> = {
  hidden_gluten: {
    title: 'Where gluten hides',
    introduction:
      'Gluten is in wheat, barley and rye. It also turns up in foods that look nothing like bread.',
    banner: { names: ['bread', 'magnifier', 'soySauce'], tone: 'warning' },
    sections: [
      {
        title: 'In the ingredients',
        items: [
          {
            illustration: 'soySauce',
            title: 'Soy sauce',
            text: 'Most is brewed with wheat, and so is teriyaki.',
          },
          {
            illustration: 'soup',
            title: 'Soups, stock and gravy',
            text: 'Often thickened with wheat flour.',
          },
          {
            illustration: 'sausage',
            title: 'Sausages and burgers',
            text: 'Often bound with rusk or breadcrumbs.',
          },
          {
            illustration: 'beer',
            title: 'Beer and malt',
            text: 'Made from barley. Look for malt in cereals too.',
          },
          {
            illustration: 'packet',
            title: 'Wheat by another name',
            text: 'Spelt, durum, semolina, couscous, bulgur and seitan.',
          },
        ],
      },
      {
        title: 'Through cross-contamination',
        items: [
          {
            illustration: 'toaster',
            title: 'Toasters',
            text: 'Crumbs stay behind. Use your own, or toaster bags.',
          },
          {
            illustration: 'fries',
            title: 'Shared fryers',
            text: 'Ask whether the oil is also used for battered food.',
          },
          {
            illustration: 'jar',
            title: 'Butter and jam',
            text: 'Knives carry crumbs. Use a clean one each time.',
          },
          {
            illustration: 'choppingBoard',
            title: 'Boards and pans',
            text: 'Wash them first, and use fresh water for pasta.',
          },
          {
            illustration: 'oats',
            title: 'Oats',
            text: 'Often milled alongside wheat, unless labelled gluten-free.',
          },
        ],
      },
    ],
  },
  fodmaps: {
    title: 'FODMAPs explained',
    introduction:
      'FODMAPs are sugars and fibres in everyday foods that ferment in the gut. How much you get depends on the portion.',
    banner: { names: ['apple', 'onion', 'milk'], tone: 'neutral' },
    sections: [
      {
        title: 'The six groups',
        items: fodmapGroupSchema.options.map((group) => ({
          illustration: FODMAP_ILLUSTRATIONS[group],
          title: FODMAP_GROUP_DESCRIPTIONS[group].label,
          text: FODMAP_GROUP_DESCRIPTIONS[group].explanation,
        })),
      },
      {
        title: 'Before you cut anything out',
        items: [
          {
            illustration: 'clipboard',
            title: 'Work with a dietitian',
            text: 'A diet that cuts foods out needs their guidance.',
          },
          {
            illustration: 'notebook',
            title: 'Keep it short',
            text: 'Strict low-FODMAP eating lasts only 2 to 6 weeks.',
          },
          {
            illustration: 'bread',
            title: 'Wheat is more than gluten',
            text: 'It also contains fructans, so a link to wheat is not evidence about gluten.',
          },
        ],
      },
    ],
    sources: 'NICE quality standard QS114 and Monash University',
  },
  celiac_testing: {
    title: 'Coeliac testing',
    introduction: 'Tests for coeliac disease only work while gluten is in your diet.',
    banner: { names: ['bread', 'testTube', 'clipboard'], tone: 'accent' },
    sections: [
      {
        title: 'If you haven’t been tested',
        items: [
          {
            illustration: 'bread',
            title: 'Still eating gluten?',
            text: 'Don’t go gluten-free before a diagnosis. Ask a doctor about a test first.',
          },
          {
            illustration: 'stethoscope',
            title: 'Already gluten-free?',
            text: 'Ask a doctor before you eat gluten again.',
          },
          {
            illustration: 'testTube',
            title: 'Living with IBS?',
            text: 'Adults with IBS should be offered the test.',
          },
        ],
      },
    ],
    sources: 'NICE guideline NG20',
  },
  warning_signs: {
    title: 'When to see a doctor',
    introduction: 'A few signs are for a doctor to look at, whatever your diary shows.',
    banner: { names: ['notebook', 'stethoscope', 'clipboard'], tone: 'neutral' },
    sections: [
      {
        title: 'See a doctor about',
        items: [
          { icon: 'water-outline', title: 'Blood in your stool' },
          { icon: 'scale-bathroom', title: 'Weight loss you can’t explain' },
          { icon: 'record-circle-outline', title: 'A lump' },
          { icon: 'lightning-bolt-outline', title: 'Severe pain' },
          { icon: 'calendar-range-outline', title: 'A lasting change in bowel habit' },
        ],
      },
      {
        title: 'At the appointment',
        items: [
          {
            icon: 'notebook-outline',
            title: 'Take your diary',
            text: 'You can export it from Profile.',
          },
        ],
      },
    ],
    sources: 'NHS advice',
  },
};
