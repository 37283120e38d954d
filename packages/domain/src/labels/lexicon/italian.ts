import type { Lexicon } from '../vocabulary/types';

export const ITALIAN_LEXICON: Lexicon = {
  food: `acciuga acciughe aceto acidificante acidità acido acqua addensante agente aglio agnello
    agrumi albicocca albicocche albume alcool alginato alici alloro anacardi ananas anatra anguria
    antiossidante arance arancia ascorbato asparagi bacche barbabietola basilico bicarbonato bietola
    bovino branzino brodo bufala burro cacao caffè caglio calamari canna cannella capperi capra
    caramello carbonato carciofo carne carota carragenina cavolfiore cavolo cedro cetriolo cicoria
    ciliegia cinghiale cioccolato cipolla citrato colorante condimento coniglio conservante
    copertura correttore cozze crema datteri difosfato digliceridi edulcorante emulsionante erbe
    esaltatore esteri estratto fagiolini farcitura fermenti fibra fichi finocchio fiocchi formaggio
    fragola frutta frutti fruttosio funghi gambero gelatina gelato gelificante gomma granella
    lampone lattuga lecitina lievito limone lische lisozima maggiorana maiale mandarino manzo mela
    melanzana melograno melone menta merluzzo miele mirtillo mortadella mosto nitrito nocciola noce
    oli olio oliva orata origano ortaggi palma panna passata patata pecora pecorino pectina pepe
    peperoncino peperone pera pesca pesche pinoli pistacchi pistacchio pollo polpa polpo pomodorini
    pomodoro porcini porro prezzemolo prosciutto prugna purea radicchio rapa ravanelli ribes
    rosmarino rucola saccarosio salame salmone salsa salvia scalogno sciroppo scorza seppie sgombro
    siero sorbato speck spezie spinaci stabilizzante succo sugo suino tacchino tartufo tè timo tonno
    trota tuorlo uva uvetta vaniglia verdura verza vino vitamina vitello vongole xantano zafferano
    zenzero zucca zucchero zucchine nocciolo lisca osso ossa guscio`,
  descriptor: `a affumicato agricoltura al alimentare alla allevamento allevate allo altro ascorbico
    bianco biologico bosco caramellato carnaroli categoria citrico con concentrato contenente cotto
    crudo cubetti decorticato degli dei del della derivato disidratato dolce dop doppio duro
    essiccato extra extravergine finito fondente fresche fresco galline giallo grana grani grasso
    grattugiato grigliato il in intero iodato italiano la lattico le lievitante lungo magro marino
    microbico minimo miscela modificato moscata nano naturale nel nero origine padano parboiled pari
    parmigiano parzialmente pastorizzato pezzi polvere potassio precotto preparato preparazione
    proporzione reggiano reidratato ripieno rosso scremato secco sgusciato sodio su sul sultanina
    tenero terra tipo tostato totale variabile vegetale verde vergine vialone vivi forte manitoba
    autolievitante`,
  prose: `anche apertura asciutto atmosfera calore carboidrati che ciao confezionato confezione cui
    dopo entro fonti frigorifero giorni lontano lotto luce luogo molto nostro per porzione
    preferibilmente prodotto protettiva qualità questo ricetta saturi sono valori vedi`,
};
