import type { Lexicon } from '../vocabulary/types';

export const FRENCH_LEXICON: Lexicon = {
  food: `abricot acide acidifiant acidité agent agneau ail alcool algue ananas anchois aneth anhydride
    anis antiagglomérant antioxydant antioxygène aromate artichaut asperge avocat baie banane basilic
    betterave beurre bœuf bouillon boyau brebis brocoli cabillaud cacahuète cacao café cajou canard
    canne canneberge cannelle câpre carotte carraghénane cassis cassonade cerise champignon chèvre
    chicorée chlorure chocolat chou ciboulette cidre citron colin colorant colza concombre confiture
    conservateur coriandre cornichon correcteur courge courgette crème crevette curcuma datte dinde
    eau échalote écorce édulcorant emmental émulsifiant épaississant épice épinard érable estragon
    exhausteur extrait fenouil ferment figue filet fleur flocon foie fraise framboise fromage fruit
    gélatine gélifiant gingembre girofle gomme graisse herbe houblon huile jambon jus lactosérum
    lardon laurier lécithine légume levure mangue maquereau marron menthe miel mûre muscade myrtille
    navet noyau oignon olive orange palme pamplemousse pâte pêche pectine pépite persil piment
    pistache plante poire poireau poivre poivron pomme porc potiron poulet présure pruneau pulpe purée
    raisin réglisse rhum romarin saumon sirop stabilisant sucre thé thon thym tomate vache vanille
    veau viande vin vinaigre vitamine volaille xanthane yaourt`,
  descriptor: `à agriculture alimentaire ascorbique au autre aux avec blanc chiche citrique concassé
    concentré confit contenant cru cuit dans des dont doux dur écrémé en enrobage entier entière
    équitable éventuel éventuelle extra fin frais fraîche france fumé gras grasse grillé hydrogéné
    issu jaune la lactique le les lever long maigre matière mélange modifié morceau moulu naturel
    naturelle noir origine par partiellement pasteurisé poudre pour préparation proportion pur râpé
    réhydraté rouge roux salé sec sèche séché sur tendre transformé un une variable végétal végétaux
    vert vierge marin mer`,
  prose: `abri agiter après atmosphère avant boîte bonjour ce cette chaleur conditionné conseil
    consommateur cuisson date délicieux emballage emploi endroit est fabriqué four glucides humidité
    il je jour lipides lot lumière minute moyenne nos notre nous ouverture portion préférence produit
    protectrice qualité que qui recette réfrigérateur sachet saturés service sont sous température
    très valeur voir votre vous`,
};
