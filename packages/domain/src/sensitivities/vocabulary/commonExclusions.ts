import type { VocabularyEntry } from './types';

/** Allergens and other ingredients that people often avoid. */
export const COMMON_EXCLUSION_ENTRIES: VocabularyEntry[] = [
  {
    foodId: 'milk',
    phrases: 'milk, lait, leche, latte, buttermilk, babeurre, mazada, latticello',
    stems: 'milch melk',
  },
  {
    foodId: 'milk-powder',
    phrases: `whey, lactose, lactosérum, petit lait, lactosa, suero lácteo, lactosuero, lattosio,
      wei`,
    stems: 'molke laktose lactose weipoeder weipermeaat',
  },
  {
    family: 'milk',
    phrases: `dairy, casein, caseinate, caséine, caseína, caseinato, caseinati, lactalbumin,
      milk protein, milk fat, milkfat, butterfat, butteroil, laitier, laitière, lácteo`,
    stems: 'kasein casein weieiwit milcheiweiss melkeiwit milchfett melkvet',
  },
  {
    foodId: 'butter',
    phrases: 'butter, ghee, beurre, mantequilla, burro, boter',
    stems: 'butterreinfett butterfett butterschmalz roomboter botervet boterolie',
  },
  {
    foodId: 'cream',
    phrases: 'cream, crème, nata, panna',
    stems: 'sahne rahm slagroom roompoeder',
  },
  {
    foodId: 'cheese',
    phrases: `cheese, fromage, queso, formaggio, formaggi, cheddar, mozzarella, parmesan,
      parmigiano, grana padano, pecorino, emmental, gouda, edam, feta, brie, gorgonzola,
      gruyère`,
    stems: 'kase kaas',
  },
  {
    foodId: 'ricotta',
    phrases: 'ricotta, mascarpone, cream cheese, soft cheese, fromage blanc',
    stems: 'quark kwark',
  },
  { foodId: 'yoghurt', phrases: 'yaourt, yogur, kefir', stems: 'yoghurt yogurt joghurt' },
  {
    foodId: 'egg',
    phrases: `egg, albumen, ovalbumin, lysozyme, œuf, ei, eier, eiern, eieren, huevo, uovo, uova,
      albume, tuorlo`,
    stems: `vollei eigelb eiklar huhnerei eipulver eigeel eidooier kippenei scharrelei eipoeder`,
  },
  {
    foodId: 'peanut',
    phrases: `peanut, groundnut, arachis, arachide, arachidi, cacahuète, maní, peanut butter,
      beurre de cacahuète, burro di arachidi`,
    stems: 'erdnuss pinda pindakaas',
  },
  {
    foodId: 'nuts',
    phrases: `nut, noix, fruits à coque, frutos secos, frutos de cáscara, nuez, nueces,
      frutta a guscio, noce, noci, noten, nuss, nüsse, nüssen`,
    stems: 'schalenfrucht paranuss paranoot macadamia pecan pekan',
  },
  {
    foodId: 'almond',
    phrases: `almond, amande, almendra, mandorla, mandorle, marzipan, almond milk, almond butter,
      lait d’amande, leche de almendra, latte di mandorla`,
    stems: 'mandel mandelmilch mandelmelk',
  },
  {
    foodId: 'hazelnut',
    phrases: 'hazelnut, noisette, avellana, nocciola, nocciole',
    stems: 'haselnuss hazelno',
  },
  { foodId: 'walnut', phrases: 'walnut', stems: 'walnuss walno' },
  {
    foodId: 'cashew',
    phrases: 'cajou, anacardo, anacardi, cashew butter, cashew milk',
    stems: 'cashew',
  },
  {
    foodId: 'pistachio',
    phrases: 'pistachio, pistacho, pistacchio, pistacchi',
    stems: 'pistazie pistache',
  },
  {
    family: 'soy',
    phrases: 'soy, soya, soybean, soyabean, soia, tofu, edamame, tempeh, miso',
    stems: 'soja',
  },
  {
    foodId: 'soya-milk',
    phrases: 'soya milk, soy milk, lait de soja, leche de soja, latte di soia',
    stems: 'sojamilch sojamelk',
  },
  { foodId: 'sesame-seeds', phrases: 'tahini, tahin, ajonjolí', stems: 'sesam' },
  {
    foodId: 'fish',
    phrases: `fish, poisson, pescado, pesce, vis, cod, cabillaud, bacalao, merluzzo, haddock,
      pollock, hake, merluza, mackerel, maquereau, caballa, sgombro, sardine, sardina,
      herring, hareng, trout, truite, bonito`,
    stems: 'fisch vissaus visolie kabelj makre',
  },
  { foodId: 'salmon', phrases: 'salmon, saumon, salmone', stems: 'lachs zalm' },
  { foodId: 'tuna', phrases: 'tuna, thon, atún, tonno', stems: 'thunfisch tonijn' },
  {
    foodId: 'anchovy',
    phrases: 'anchovy, anchois, anchoa, acciuga, acciughe',
    stems: 'sardelle ansjovis',
  },
  {
    foodId: 'seafood',
    phrases: `shellfish, crustacean, mollusc, crustacé, mollusque, crustáceo, molusco, crostacei,
      molluschi, crab, crabe, cangrejo, lobster, mussel, moule, mejillones, cozze, oyster,
      clam, scallop, squid, calamar, calamari`,
    stems: 'krebstier weichtier muschel schaaldier weekdier mossel',
  },
  {
    foodId: 'prawn',
    phrases: 'prawn, shrimp, crevette, gamba, gamberi, gamberetti',
    stems: 'garnele garnaal garnalen',
  },
  {
    foodId: 'meat',
    phrases: 'meat, viande, carne, gelatine, gelatin, gelatina, lamb, turkey, duck',
    stems: 'fleisch vlees',
  },
  {
    foodId: 'pork',
    phrases: 'pork, bacon, ham, lard, porc, jambon, cerdo, jamón, maiale, suino, prosciutto',
    stems: 'schwein schinken varken',
  },
  {
    foodId: 'beef',
    phrases: 'beef, bœuf, vacuno, ternera, manzo, bovino',
    stems: 'rindfleisch rundvlees',
  },
  {
    foodId: 'chicken',
    phrases: 'chicken, poulet, pollo, kip',
    stems: 'hahnchen huhnerfleisch kippenvlees',
  },
  {
    family: 'corn',
    phrases: 'corn, maize, cornflour, cornstarch, sweetcorn, polenta, maïs, maíz, granoturco',
    stems: 'maisstarke maismehl maisgriess maiszetmeel maismeel',
  },
  {
    foodId: 'oats',
    phrases: 'oats, oatmeal, avoine, avena, oat milk, lait d’avoine, leche de avena',
    stems: 'hafer haver hafermilch havermelk',
  },
  {
    foodId: 'rice',
    phrases: 'rice, riz, reis, arroz, riso, rice milk, lait de riz',
    stems: 'reismehl reisstarke rijst reismilch rijstmelk',
  },
  { foodId: 'tomato', phrases: 'tomato, pomodoro, pomodori', stems: 'tomate tomaat' },
  {
    foodId: 'potato',
    phrases: 'potato, pomme de terre, patata, patate',
    stems: 'kartoffel aardappel',
  },
  { foodId: 'yeast', phrases: 'yeast, levure, levadura, lievito, gist', stems: 'hefe gistextract' },
  { foodId: 'mustard', phrases: 'mustard, moutarde, mostaza, senape', stems: 'senf mosterd' },
  {
    foodId: 'chilli',
    phrases: 'chilli, piment, guindilla, peperoncino, jalapeño',
    stems: 'chili cayenne',
  },
  { foodId: 'coffee', phrases: 'coffee, café, caffè', stems: 'kaffee koffie' },
  {
    family: 'caffeine',
    phrases: 'caffeine, caféine, cafeína, caffeina, guarana, black tea, green tea',
    stems: 'koffein coffein',
  },
  {
    family: 'alcohol',
    phrases: `alcohol, alcool, alkohol, wine, vin, wein, vino, wijn, rum, rhum, brandy, whisky,
      liqueur, beer, bière, bier, cerveza, birra`,
  },
  {
    foodId: 'coconut',
    phrases: `coconut, coco, cocco, coconut milk, coconut cream, noix de coco, lait de coco,
      crème de coco, leche de coco, latte di cocco, noce di cocco`,
    stems: 'kokos kokosmilch kokosnussmilch kokosmelk',
  },
  {
    phrases: `cocoa butter, cacao butter, shea butter, beurre de cacao, beurre de karité,
      burro di cacao, burro di karité, cream of tartar, crème de tartre, noix de muscade,
      nuez moscada, noce moscata, wine vinegar, vinaigre de vin, vinagre de vino,
      aceto di vino, sugar alcohol`,
    stems: 'milchsaure melkzuur fruchtfleisch vruchtvlees flachs',
  },
];
