import type { Lexicon } from '../vocabulary/types';

export const FRENCH_LEXICON: Lexicon = {
  food: `abricot acétate acide acidifiant acidité agave agent agneau agrume ail airelle alcool
    alginate algue ananas anchois aneth anguille anhydride anis antiagglomérant antioxydant
    antioxygène arête aromate artichaut asperge assaisonnement aubergine avocat baie banane bar
    basilic bergamote betterave beurre boisson bolet bouillon boyau brebis brochet brocoli bœuf
    bulot cabillaud cacahuète cacao café caille cajou calamar canard canne canneberge cannelle câpre
    carbonate cardamome caroténoïde carotte carraghénane carvi cassis cassonade cèpe cerfeuil cerise
    champignon chapon chèvre chicorée chlorure chocolat chou ciboulette cidre citrate citron
    citronnelle citrouille clémentine coagulant coing colin colorant colza comté concombre condiment
    confiture conservateur coriandre cornichon correcteur couenne coulis courge courgette crabe
    crème crevette cumin curcuma datte diglycéride dinde dioxyde diphosphate disulfite dorade eau
    échalote écorce édulcorant églefin emmental émulsifiant encornet endive épaississant épaule
    épice épinard érable escargot estragon exhausteur extrait farce fenouil fenugrec ferment figue
    filet flageolet fleur flocon foie fourrage fraise framboise fromage fruit gélatine gélifiant
    genièvre gésier gingembre girofle glace gomme gorge gousse graisse grenade groseille hareng
    herbe homard houblon huile huître inuline jambon jasmin jus karité lactosérum langoustine lapin
    lardon laurier lécithine légume levure lieu litchi lotte mâche magret mandarine mangue maquereau
    marron maté menthe merlan merlu miel mirabelle morille moule mûre muscade myrtille navet
    nectarine nitrite noyau oie oignon olive orange origan oseille palme pamplemousse panais papaye
    pastèque pâte pavot pêche pectine pépite persil pétale pignon piment pintade pistache plante
    pleurote poire poireau poitrine poivre poivron pomme porc potimarron potiron poulet poulpe
    présure prune pruneau pulpe purée quetsche radis raisin reblochon réglisse régulateur rhubarbe
    rhum rocou romarin roquefort roquette sabre saccharose safran salade salsifis sanglier sardine
    sarriette saucisse sauge saumon saumure seiche sirop sorbate stabilisant sucre sureau thé thon
    thym tilleul tomate topinambour truffe truite vache vanille veau verveine viande vin vinaigre
    vitamine volaille xanthane yaourt yogourt pépin coquille os`,
  descriptor: `à acétique afrique agriculture alimentaire allemagne amérique aop argentine
    aromatique ascorbique atlantique au autre aux avec belgique blanc blanchi blond brésil bretagne
    brun brut camargue campagne chiche chine citrique comestible concassé concentré confit contenant
    cru cuisine cuit dans décortiqué des dont doré doux dur écrémé égypte élevage en enrobage entier
    entière équitable espagne europe éventuel éventuelle extra fin fraîche frais france fumé gras
    grasse grillé guérande hydrogéné igp inde inverti iodé issu italie jaune jeune la lactique le
    les lever liquide long madagascar maigre marin mariné maroc matière mélange mer microbien
    microbienne mini modifié morceau moulu naturel naturelle noir nord normandie océan origine ouest
    pacifique par paris partiellement pasteurisé pêché pérou petit poudre pour précuit préfrit
    préparation pressé proportion provence pur râpé réhydraté rôtie rôties rouge salé sauvage sec
    sèche séché sud suisse sulfureux sur tendre teneur transformé turquie ue un une variable variété
    végétal végétaux vert vierge panifiable pâtissière fluide`,
  prose: `abri agiter après atmosphère avant boîte bonjour ce cette chaleur conditionné conseil
    consommateur cuisson date délicieux emballage emploi endroit est fabriqué four glucides humidité
    il je jour lipides lot lumière minute moyenne nos notre nous ouverture portion préférence produit
    protectrice qualité que qui recette réfrigérateur sachet saturés service sont sous température
    très valeur voir votre vous`,
};
