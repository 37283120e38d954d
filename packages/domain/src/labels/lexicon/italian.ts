import type { Lexicon } from '../vocabulary/types';

export const ITALIAN_LEXICON: Lexicon = {
  food: `acciuga acciughe aceto acidificante acidità acido acqua addensante agente aglio agrumi
    albicocca albicocche albume alcool alginato alloro anacardi ananas antiossidante arance arancia
    ascorbato asparagi bacche barbabietola basilico bicarbonato bietola bovino brodo bufala burro
    cacao caffè caglio canna cannella capperi capra caramello carbonato carciofo carne carota
    carragenina cavolfiore cavolo cetriolo cicoria ciliegia cioccolato cipolla citrato colorante
    condimento conservante copertura correttore cozze crema datteri difosfato digliceridi
    edulcorante emulsionante erbe esaltatore esteri estratto fagiolini farcitura fermenti fibra
    fichi finocchio fiocchi formaggio fragola frutta frutti fruttosio funghi gambero gelatina gelato
    gelificante gomma granella lampone lattuga lecitina lievito limone lisozima maiale mandarino
    manzo mela melanzana menta merluzzo miele mirtillo mortadella mosto nitrito nocciola noce oli
    olio oliva origano ortaggi palma panna passata patata pecora pecorino pectina pepe peperoncino
    peperone pera pesca pesche pinoli pistacchi pistacchio pollo polpa pomodorini pomodoro porcini
    porro prezzemolo prosciutto prugna purea ribes rosmarino rucola saccarosio salame salmone salsa
    salvia sciroppo scorza sgombro siero sorbato spezie spinaci stabilizzante succo sugo suino
    tacchino tartufo tè timo tonno tuorlo uva uvetta vaniglia verdura vino vitamina vitello vongole
    xantano zafferano zenzero zucca zucchero zucchine`,
  descriptor: `a affumicato agricoltura al alimentare alla allevamento allevate allo altro ascorbico
    bianco biologico bosco caramellato categoria citrico con concentrato contenente cotto crudo
    cubetti decorticato degli dei del della derivato disidratato dolce dop doppio duro essiccato
    extra extravergine finito fondente fresche fresco galline giallo grasso grattugiato grigliato il
    in intero iodato italiano la lattico le lievitante lungo magro marino microbico minimo miscela
    modificato moscata naturale nel nero origine padano parboiled pari parmigiano parzialmente
    pastorizzato pezzi polvere potassio precotto preparato preparazione proporzione reggiano
    reidratato ripieno rosso scremato secco sgusciato sodio su sul sultanina tenero terra tipo
    tostato totale variabile vegetale verde vergine vivi`,
  prose: `anche apertura asciutto atmosfera calore carboidrati che ciao confezionato confezione cui
    dopo entro fonti frigorifero giorni lontano lotto luce luogo molto nostro per porzione
    preferibilmente prodotto protettiva qualità questo ricetta saturi sono valori vedi`,
};
