import type { Phrasebook } from '../phrasebook';

export const FRENCH_PHRASES: Phrasebook = {
  languageName: 'Français',
  title: 'Mon régime alimentaire',
  celiacDisease: 'J’ai la maladie cœliaque. Même une trace de gluten nuit à ma santé.',
  strictDiet:
    'Je suis un régime strict sans gluten et je ne peux pas en consommer, même à l’état de traces.',
  reducingGluten: 'Je limite le gluten et je préférerais un plat qui n’en contient pas.',
  glutenSources:
    'Le gluten se trouve dans le blé, l’orge, le seigle et l’épeautre, donc dans la farine, le pain, les pâtes, la chapelure, la sauce soja et la bière.',
  noOats: 'Je ne peux pas non plus manger d’avoine.',
  glutenFreeOatsOnly: 'Je ne peux manger de l’avoine que si elle est étiquetée sans gluten.',
  crossContamination:
    'Merci d’utiliser des ustensiles, des poêles et des plans de travail propres, et de ne pas utiliser d’huile ou d’eau ayant servi à des aliments contenant du gluten.',
  ibs: 'J’ai le syndrome de l’intestin irritable.',
  fodmapIntroduction: 'Ces aliments peuvent me rendre malade\u00a0:',
  exclusionIntroduction: 'Merci de préparer mon repas sans ces ingrédients\u00a0:',
  question:
    'Quels plats me conviendraient\u00a0? En cas de doute, veuillez demander en cuisine. Merci.',
  fodmapFoods: {
    fructans: 'oignon, ail, blé',
    gos: 'haricots secs, lentilles, pois chiches',
    lactose: 'lait, crème, fromage frais',
    fructose: 'miel, pommes, mangue',
    sorbitol: 'poires, prunes, pêches',
    mannitol: 'champignons, chou-fleur',
  },
  ingredients: {
    milk: 'lait et produits laitiers',
    egg: 'œufs',
    peanut: 'arachides',
    nuts: 'fruits à coque',
    soya: 'soja',
    'sesame-seeds': 'sésame',
    fish: 'poisson',
    seafood: 'crustacés et mollusques',
    meat: 'viande',
    onion: 'oignon',
    garlic: 'ail',
    pulses: 'légumineuses',
    sweetcorn: 'maïs',
    chilli: 'piment',
    oats: 'avoine',
    caffeine: 'caféine',
    alcohol: 'alcool',
    tomato: 'tomates',
    mushroom: 'champignons',
    celery: 'céleri',
    mustard: 'moutarde',
  },
};
