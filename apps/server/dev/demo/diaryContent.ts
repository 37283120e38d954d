import type { EntryType } from '@platesift/domain/records';

interface DailySlot {
  type: EntryType;
  /** The earliest local hour. */
  hour: number;
  probability: number;
  texts: string[];
}

/** None of these contains milk, the planted trigger. */
export const DAILY_SLOTS: DailySlot[] = [
  {
    type: 'meal',
    hour: 7,
    probability: 0.97,
    texts: [
      'Gluten-free oats with almond milk, pecans and blueberries',
      'Two poached eggs on gluten-free toast with spinach',
      'Rice cakes with peanut butter and banana',
      'Smoked salmon and avocado on gluten-free toast',
      'Three rashers of bacon, two fried eggs and mushrooms',
      'Coconut yoghurt with strawberries and pumpkin seeds',
      'Gluten-free toast with marmalade and a kiwi',
    ],
  },
  {
    type: 'drink',
    hour: 9,
    probability: 0.75,
    texts: ['Black coffee', 'Green tea', 'Peppermint tea', 'Orange juice', 'Espresso'],
  },
  {
    type: 'meal',
    hour: 12.25,
    probability: 0.97,
    texts: [
      'Large jacket potato with tuna and sweetcorn',
      'Quinoa salad with chicken, walnuts and olive oil',
      'A large bowl of carrot soup with gluten-free bread',
      'Ham and tomato sandwich on gluten-free bread',
      '12 pieces of salmon sushi with soy sauce',
      'A large bowl of lentil soup and four rice cakes',
      'Rice noodles with prawns, lime and peanuts',
      'Turkey, avocado and rocket with new potatoes',
      'Falafel with hummus and cucumber',
    ],
  },
  {
    type: 'meal',
    hour: 15.5,
    probability: 0.8,
    texts: [
      'An apple',
      'A handful of almonds',
      'Two squares of dark chocolate',
      'Grapes',
      'Popcorn',
      'Two clementines',
    ],
  },
  {
    type: 'meal',
    hour: 18.75,
    probability: 1,
    texts: [
      'Grilled salmon with new potatoes and green beans',
      'Ginger chicken with pak choi, rice and tamari',
      'Gluten-free pasta with beef mince, tomatoes and basil',
      'Roast chicken with potatoes, carrots and parsnips',
      'Baked cod with sweet potato, peas and olive oil',
      'Steak with chips and salad',
      'Tofu with coconut milk, spinach and rice',
      'Pork chop with rice and broccoli',
      'Four corn tortillas with chicken, peppers and lime',
      'Lamb with quinoa, courgette and aubergine',
      'Chilli con carne with rice',
    ],
  },
  { type: 'drink', hour: 20.25, probability: 0.2, texts: ['A glass of red wine', 'Camomile tea'] },
  {
    type: 'note',
    hour: 21.5,
    probability: 0.2,
    texts: [
      'Slept badly last night.',
      'Busy day at work, ate lunch at my desk.',
      'Long walk after dinner. It helped.',
      'Ate out. The kitchen has a separate fryer.',
      'Yoga class this evening.',
      'Drank more water than usual.',
      'Ask the dietitian about calcium.',
      'Quiet day, early night.',
    ],
  },
];

export const TRIGGER_DRINKS = [
  'Latte',
  'Hot chocolate',
  'A glass of milk',
  'Cappuccino',
  'Tea with milk',
];

/** The lists below are days before today, and repeat with this period. */
export const CYCLE_DAY_COUNT = 31;
/** A milk drink, followed by bloating. */
export const TRIGGER_DAYS = [1, 2, 6, 13, 14, 20, 26, 27];
/** Bloating without milk. */
export const UNEXPLAINED_DAYS = [18];

/** These occur at random. */
export const UNRELATED_SYMPTOMS = ['Stomach pain', 'Tiredness', 'Headache'];

export const REACTION_NOTES = [
  '',
  '',
  'Eased after a walk.',
  'Lasted most of the evening.',
  'Came on at work.',
];
