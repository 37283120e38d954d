import type { Lexicon } from '../vocabulary/types';

export const ITALIAN_LEXICON: Lexicon = {
  food: `acciuga acciughe aceto acidificante acidità acido acqua addensante agente aglio albicocca
    albicocche albume alcool anacardi antiossidante arancia arance basilico bicarbonato bovino burro
    cacao caffè caglio canna cannella capperi caramello carbonato carciofo carne carota ciliegia
    cioccolato cipolla citrato colorante conservante correttore crema edulcorante emulsionante erbe
    esaltatore estratto fermenti fibra fichi finocchio fiocchi formaggio fragola frutta fruttosio
    funghi gelificante gomma lampone lecitina lievito limone maiale manzo mela melanzana menta miele
    mirtillo mosto nitrito noce olio oli oliva origano palma panna patata pecorino pectina pepe
    peperoncino peperone pera pesca pesche pinoli pistacchi pistacchio pollo polpa pomodoro
    prezzemolo prosciutto purea rosmarino salvia sciroppo scorza siero sorbato spezie spinaci
    stabilizzante succo suino tacchino tartufo tè tonno tuorlo uva vaniglia verdura vino vitamina
    xantano zucca zucchero zucchine`,
  descriptor: `a agricoltura al alla altro ascorbico bianco biologico citrico con concentrato
    contenente cotto crudo dei degli del della derivato disidratato dolce duro essiccato extra
    extravergine fondente fresco giallo grasso il in intero iodato italiano la lattico le lievitante
    magro marino minimo modificato naturale nero origine pastorizzato polvere potassio ripieno rosso
    scremato secco sodio su sul tenero tostato totale vegetale verde vergine`,
  prose: `anche apertura asciutto atmosfera calore carboidrati che ciao confezionato confezione cui
    dopo entro fonti frigorifero giorni lontano lotto luce luogo molto nostro per porzione
    preferibilmente prodotto protettiva qualità questo ricetta saturi sono valori vedi`,
};
