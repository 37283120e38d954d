import type { VocabularyEntry } from './types';

/** Sources of FODMAPs other than dairy and nuts, and terms that resemble them. */
export const FODMAP_SOURCE_ENTRIES: VocabularyEntry[] = [
  {
    foodId: 'onion',
    phrases: `onion, shallot, oignon, échalote, cebolla, chalota, cipolla, cipolle, scalogno, ui,
      uien`,
    stems: 'zwiebel schalotte uienpoeder uipoeder sjalot',
  },
  { foodId: 'garlic', phrases: 'garlic, ail, ajo, aglio', stems: 'knoblauch knoflook' },
  { foodId: 'leek', phrases: 'leek, poireau, lauch, porree, puerro, porro, porri, prei' },
  {
    foodId: 'wheat',
    phrases: `wheat, wholewheat, wheatflour, semolina, spelt, blé, froment, épeautre, trigo,
      espelta, frumento, grano duro, grano tenero`,
    stems: 'weizen dinkel tarwe',
  },
  { foodId: 'barley', phrases: 'barley, orge, cebada, orzo', stems: 'gerst' },
  { foodId: 'rye', phrases: 'rye, seigle, centeno, segale', stems: 'rogge' },
  {
    fodmapGroup: 'fructans',
    phrases: `inulina, chicory root, chicory fibre, chicorée, achicoria, cicoria, oligofructose,
      oligofructosa, oligofruttosio, fructo oligosaccharide, fructooligosaccharide, fos`,
    stems: 'inulin zichorie cichorei oligofruktose',
  },
  { fodmapGroup: 'gos', phrases: 'galacto oligosaccharide, galactooligosaccharide' },
  {
    foodId: 'chickpeas',
    phrases: 'chickpea, chick pea, gram flour, pois chiche, garbanzo, ceci',
    stems: 'kichererbse kikkererwt',
  },
  { foodId: 'lentils', phrases: 'lentil, lentille, lenteja, lenticchie', stems: 'linsen linzen' },
  {
    foodId: 'beans',
    phrases: `kidney bean, black bean, butter bean, white bean, pinto bean, broad bean, fava bean,
      cannellini, borlotti, haricot, alubia, frijoles, fagioli, bohnen, bonen`,
    stems: 'kidneybohne kidneybonen',
  },
  { foodId: 'peas', phrases: 'pea, pois, guisante, piselli', stems: 'erbse erwt' },
  {
    fodmapGroup: 'fructose',
    phrases: 'fructosa, fruttosio, agave, fruit juice concentrate',
    stems: 'fructose fruktose agaven',
  },
  { foodId: 'honey', phrases: 'honey, miel, miele', stems: 'honig honing' },
  { foodId: 'apple', phrases: 'apple, pomme, manzana, mela, mele', stems: 'apfel appel' },
  { foodId: 'pear', phrases: 'pear, poire, pera, pere, peer, peren', stems: 'birne perensap' },
  { foodId: 'mango', phrases: 'mangue', stems: 'mango' },
  {
    foodId: 'apricot',
    phrases: 'apricot, abricot, albaricoque, albicocca, albicocche',
    stems: 'aprikose abriko',
  },
  {
    foodId: 'cherry',
    phrases: 'cherry, cerise, cereza, ciliegia, ciliegie, kersen',
    stems: 'kirsch',
  },
  { foodId: 'peach', phrases: 'peach, melocotón, pesche', stems: 'pfirsich perzik' },
  {
    foodId: 'plum',
    phrases: 'plum, prune, pruneau, ciruela, prugna, prugne',
    stems: 'pflaume pruim',
  },
  {
    foodId: 'date',
    phrases: 'dried dates, chopped dates, date paste, date syrup, datte, dátiles, datteri',
    stems: 'dattel dadel',
  },
  { foodId: 'raisin', phrases: 'sultana, raisin, pasas, uvetta', stems: 'rosine sultanine rozijn' },
  { fodmapGroup: 'sorbitol', phrases: 'sorbitolo, e420, e 420', stems: 'sorbit' },
  { fodmapGroup: 'mannitol', phrases: 'manitol, mannitolo, e421, e 421', stems: 'mannit' },
  {
    foodId: 'mushroom',
    phrases: 'mushroom, champiñón, champiñones, funghi',
    stems: 'champignon pilz',
  },
  {
    foodId: 'cauliflower',
    phrases: 'cauliflower, chou fleur, coliflor, cavolfiore',
    stems: 'blumenkohl bloemkool',
  },
  { foodId: 'celery', phrases: 'celery, céleri, apio, sedano', stems: 'sellerie selderij' },
  {
    phrases: `wheat starch, amidon de blé, almidón de trigo, amido di frumento, blé noir,
      trigo sarraceno, barley malt, malt d’orge, malta de cebada, malto d’orzo`,
    stems: `buchweizen weizenstarke tarwezetmeel gerstenmalz gerstemout sinaasappel granaatappel
      granatapfel apfelsine appellation sorbitan`,
  },
  { foodId: 'tomato', phrases: 'cherry tomato, plum tomato, tomate cerise', stems: 'kirschtomate' },
];
