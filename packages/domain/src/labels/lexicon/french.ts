import type { Lexicon } from '../vocabulary/types';

export const FRENCH_LEXICON: Lexicon = {
  food: `abricot acétate acide acidifiant acidité agave agent agneau agrume ail airelle alcool
    alginate algue ananas anchois aneth anhydride anis antiagglomérant antioxydant antioxygène
    aromate artichaut asperge assaisonnement aubergine avocat baie banane basilic bergamote
    betterave beurre boisson bolet bouillon boyau brebis brocoli bœuf cabillaud cacahuète cacao café
    cajou canard canne canneberge cannelle câpre carbonate caroténoïde carotte carraghénane cassis
    cassonade cèpe cerise champignon chèvre chicorée chlorure chocolat chou ciboulette cidre citrate
    citron citronnelle citrouille coagulant coing colin colorant colza concombre condiment confiture
    conservateur coriandre cornichon correcteur coulis courge courgette crabe crème crevette cumin
    curcuma datte diglycéride dinde dioxyde diphosphate disulfite eau échalote écorce édulcorant
    emmental émulsifiant endive épaississant épice épinard érable estragon exhausteur extrait farce
    fenouil ferment figue filet fleur flocon foie fourrage fraise framboise fromage fruit gélatine
    gélifiant gingembre girofle glace gomme gousse graisse grenade groseille hareng herbe houblon
    huile inuline jambon jasmin jus karité lactosérum lapin lardon laurier lécithine légume levure
    mâche mandarine mangue maquereau marron maté menthe miel moule mûre muscade myrtille navet
    nitrite noyau oignon olive orange origan palme pamplemousse panais papaye pâte pavot pêche
    pectine pépite persil pétale pignon piment pistache plante pleurote poire poireau poivre poivron
    pomme porc potiron poulet présure prune pruneau pulpe purée radis raisin réglisse régulateur
    rhubarbe rhum rocou romarin roquette saccharose safran salade sardine saucisse sauge saumon
    saumure sirop sorbate stabilisant sucre sureau thé thon thym tilleul tomate truite vache vanille
    veau verveine viande vin vinaigre vitamine volaille xanthane yaourt yogourt`,
  descriptor: `à acétique agriculture alimentaire aop aromatique ascorbique au autre aux avec blanc
    blanchi brun brut chiche citrique comestible concassé concentré confit contenant cru cuisine
    cuit dans décortiqué des dont doré doux dur écrémé élevage en enrobage entier entière équitable
    espagne europe éventuel éventuelle extra fin fraîche frais france fumé gras grasse grillé
    hydrogéné igp inverti iodé issu italie jaune jeune la lactique le les lever liquide long maigre
    marin mariné matière mélange mer microbien microbienne mini modifié morceau moulu naturel
    naturelle noir nord océan origine ouest pacifique par paris partiellement pasteurisé pêché petit
    poudre pour précuit préfrit préparation pressé proportion pur râpé réhydraté rôti rouge salé
    sauvage sec sèche séché sud suisse sulfureux sur tendre teneur transformé un une variable
    variété végétal végétaux vert vierge`,
  prose: `abri agiter après atmosphère avant boîte bonjour ce cette chaleur conditionné conseil
    consommateur cuisson date délicieux emballage emploi endroit est fabriqué four glucides humidité
    il je jour lipides lot lumière minute moyenne nos notre nous ouverture portion préférence produit
    protectrice qualité que qui recette réfrigérateur sachet saturés service sont sous température
    très valeur voir votre vous`,
};
