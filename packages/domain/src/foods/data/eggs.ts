import type { FoodDefinition } from '../schema';

export const EGGS: FoodDefinition[] = [
  {
    id: 'egg',
    name: 'egg',
    aliases: ['boiled egg', 'poached egg', 'hard boiled egg', 'duck egg'],
    families: ['egg'],
    per100g: { usdaId: 'fndds:31103010', kcal: 143, proteinG: 12.4, carbsG: 1, fatG: 10 },
    portions: { serving: 50, piece: 50 },
  },
  {
    id: 'fried-egg',
    name: 'fried egg',
    aliases: ['sunny side up', 'egg over easy'],
    parentId: 'egg',
    families: ['egg'],
    per100g: { usdaId: 'fndds:31105030', kcal: 192, proteinG: 11.6, carbsG: 0.9, fatG: 15.8 },
    portions: { serving: 55, piece: 55 },
  },
  {
    id: 'egg-white',
    name: 'egg white',
    parentId: 'egg',
    families: ['egg'],
    per100g: { usdaId: 'fndds:31108010', kcal: 52, proteinG: 10.7, carbsG: 2.4, fatG: 0 },
    portions: { serving: 33, piece: 33 },
  },
  {
    id: 'egg-yolk',
    name: 'egg yolk',
    aliases: ['yolk'],
    parentId: 'egg',
    families: ['egg'],
    per100g: { usdaId: 'fndds:31110010', kcal: 328, proteinG: 16.2, carbsG: 1, fatG: 28.8 },
    portions: { serving: 17, piece: 17 },
  },
];
