import { BOIL_RICE_STEP } from '../sharedSteps';
import { SIDE_RICE } from '../slots/cupboard';
import {
  CHILI_BEANS,
  CURED_MEATS,
  MINCED_MEATS,
  STIR_FRY_PROTEINS,
  TINNED_BEANS,
} from '../slots/proteins';
import { SALAD_LEAVES, SOFT_HERBS } from '../slots/salad';
import {
  COOKING_TOMATOES,
  LEAFY_GREENS,
  PAN_VEGETABLES,
  SIMMERING_VEGETABLES,
  STIR_FRY_VEGETABLES,
} from '../slots/vegetables';
import type { RecipeTemplate } from '../template';

export const PAN_DISHES: RecipeTemplate[] = [
  {
    id: 'spiced-mince',
    title: 'Spiced {mince} with {vegetables.names}',
    servings: 2,
    baseMinutes: 20,
    required: {
      mince: MINCED_MEATS,
      vegetables: { ...SIMMERING_VEGETABLES, factor: 0.75, maxCount: 2 },
      water: '150 ml',
      'olive-oil': '1 tbsp',
      cumin: '1 tsp',
      'smoked-paprika': '1 tsp',
    },
    optional: {
      onion: '1',
      garlic: '2 cloves',
      greens: LEAFY_GREENS,
      'spring-onion': '2',
      feta: '60 g',
      'soured-cream': '2 tbsp',
      herbs: SOFT_HERBS,
    },
    steps: [
      '{vegetables.preparation} [Chop the {onion,garlic,spring-onion,herbs}.]',
      'Brown the {mince} in the {olive-oil} for 7 minutes, breaking it up, until no pink remains. [Add the {onion,garlic} and cook for {onion,garlic.softeningTime}.]',
      'Stir in the {cumin,smoked-paprika,water}. Cover and simmer {vegetables.sequence}. [{greens.preparation} Stir in and cook for {greens.time}.]',
      'Uncover, boil off any liquid and season with {seasoning}. [Top with the {spring-onion,feta,soured-cream,herbs}.]',
    ],
  },
  {
    id: 'steak-and-vegetables',
    title: 'Seared steak with {vegetables.names}',
    servings: 2,
    baseMinutes: 15,
    required: { steak: '400 g', vegetables: PAN_VEGETABLES, 'olive-oil': '2 tbsp' },
    optional: { garlic: '2 cloves', butter: '20 g', 'blue-cheese': '50 g', leaves: SALAD_LEAVES },
    steps: [
      '{vegetables.preparation} [{leaves.preparation}] Pat the {steak} dry, cut into thumb-thick portions and season with {seasoning}. Wash your hands and the board.',
      'Sear in half the {olive-oil} in a very hot pan for 3 minutes on each side, until browned all over (63°C inside). Rest on a warm plate.',
      'Lower the heat, add the rest of the oil and fry {vegetables.sequence}. [Crush in the {garlic} and stir for 1 minute.] [Melt in the {butter}.]',
      'Slice the meat across the grain and serve with the {vegetables,leaves}. [Break the {blue-cheese} over the top.]',
    ],
  },
  {
    id: 'smoky-beans',
    title: 'Smoky {beans.names} with {meat.names}',
    servings: 2,
    baseMinutes: 25,
    required: {
      beans: TINNED_BEANS,
      meat: CURED_MEATS,
      tomatoes: COOKING_TOMATOES,
      'olive-oil': '2 tsp',
      'smoked-paprika': '1 tsp',
    },
    optional: { onion: '1', garlic: '2 cloves', greens: LEAFY_GREENS },
    steps: [
      '{beans.preparation} {tomatoes.preparation} Chop the {onion,garlic,meat}.',
      'Fry the {meat} in the {olive-oil} for 5 minutes, until browned and cooked through. [Add the {onion,garlic} and cook for {onion,garlic.softeningTime}.]',
      'Add the {tomatoes,beans,smoked-paprika} and simmer for 12 minutes, until thick.',
      '[{greens.preparation} Stir in and cook for {greens.time}.] Season lightly with {seasoning}.',
    ],
  },
  {
    id: 'salsa-beans',
    title: '{protein} with {beans.names} and salsa',
    servings: 2,
    baseMinutes: 15,
    required: {
      protein: STIR_FRY_PROTEINS,
      beans: CHILI_BEANS,
      salsa: '150 g',
      'vegetable-oil': '1 tbsp',
      cumin: '1 tsp',
    },
    optional: {
      sweetcorn: '100 g',
      cheddar: '60 g',
      avocado: '1',
      'soured-cream': '2 tbsp',
      rice: SIDE_RICE,
    },
    steps: [
      BOIL_RICE_STEP,
      '{beans.preparation} [Peel, stone and slice the {avocado}.] {protein.preparation}',
      'Fry the {protein} in the {vegetable-oil} for {protein.time}, {protein.safety}.',
      'Stir in the {beans,sweetcorn,salsa,cumin} with a splash of water and simmer for 5 minutes. Season with {seasoning}. [Grate over the {cheddar} and cover until melted.]',
      '[Serve with the {rice,avocado,soured-cream}.] [{rice.safety}]',
    ],
  },
  {
    id: 'leftover-fried-rice',
    title: 'Leftover fried rice[ with {vegetables.names}]',
    servings: 2,
    baseMinutes: 12,
    required: { 'cooked-rice': '350 g', egg: '2', 'vegetable-oil': '2 tbsp' },
    optional: {
      vegetables: { ...STIR_FRY_VEGETABLES, factor: 0.75 },
      meat: CURED_MEATS,
      'spring-onion': '2',
      tamari: '1 tbsp',
    },
    steps: [
      'Use the {cooked-rice} only if it was chilled within the hour and is no more than a day old. Break up any lumps.',
      '[{vegetables.preparation}] [Chop the {spring-onion,meat}.] Beat the {egg}.',
      'Heat the {vegetable-oil} in a wok. [Fry the {meat} for 4 minutes, until cooked through.] [Stir-fry {vegetables.sequence}.] Pour in the {egg} and scramble until set.',
      'Add the {cooked-rice,spring-onion,tamari} and toss for 4 minutes, until steaming hot all through. Season with {seasoning}. Do not reheat it again.',
    ],
  },
  {
    id: 'steamed-mussels',
    title: 'Steamed mussels with white wine',
    servings: 2,
    baseMinutes: 25,
    required: { mussel: '1 kg', 'white-wine': '150 ml', 'olive-oil': '1 tbsp' },
    optional: { onion: '1', garlic: '2 cloves', 'double-cream': '4 tbsp', herbs: SOFT_HERBS },
    steps: [
      'Scrub the {mussel} and pull off the beards. Discard any that are cracked or stay open when tapped.',
      'Warm the {olive-oil} in a large pan. [Finely chop the {onion,garlic} and cook for {onion,garlic.softeningTime}.]',
      'Add the {mussel,white-wine}. Cover and cook over a high heat for 5 minutes, shaking the pan, until the shells open. Discard any that stay shut.',
      '[Stir in the {double-cream}.] [Snip over the {herbs}.] Serve in bowls with the juices.',
    ],
  },
];
