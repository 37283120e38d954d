import type { Lexicon } from '../vocabulary/types';

export const SPANISH_LEXICON: Lexicon = {
  food: `aceite aceituna acelga acetato achicoria acidez ácido acidulante aditivo agua aguacate ajo
    albahaca albaricoque alcachofa alga almeja alubia amonio anacardo anchoa anchoveta
    antiaglomerante antioxidante arándano atún avellana azafrán azúcar bacalao batata berberecho
    berenjena besugo bicarbonato boniato boquerón brócoli brote brotes caballa cabra cacao café
    calabacín calabaza calamar calamares calcio caldo camarón caña canela cangrejo caqui caramelo
    carbonato carne caroteno carragenano cebolla cebolleta cerdo cereza champiñón chipirón chirivía
    chufa cilantro ciruela citrato clavo cloruro coagulante cobertura col coliflor colorante comino
    condimento conejo conservador conservante copo cordero corrector cuajo cúrcuma dátil diglicérido
    dorada edulcorante elote emulgente emulsionante endibia eneldo eritorbato escarola espárrago
    especia espesante espina espinaca estabilizador estabilizante extracto fermento fosfato
    frambuesa fresa fructosa fruta fruto gamba gasificante gelatina gelificante germen glutamato
    goma granada grasa grosella hierba hierro higo hinojo hoja hortaliza humectante humo jamón
    jarabe jengibre judía jugo jurel langostino laurel lechuga lecitina lenguado leudante levadura
    lima limón lisozima lomo lubina mandarina mango maní manteca mantequilla manzana maracuyá
    mazapán mejillón melocotón melón membrillo menta merluza metabisulfito miel millo mora nabina
    nabo naranja nata navaja niacina níspero nitrito nueces nuez oliva orégano oveja palma panela
    papaya pasa pato pavo pechuga pectina pepinillo pepino pera perejil pescadilla pimentón pimienta
    pimiento piña piñón pipa pistacho plátano polifosfato pollo pomelo pota potasio potenciador
    puerro pulpa pulpo puré queso rábano rape regulador remolacha requesón romero saborizante
    sacarosa salmón salsa sandía sardina sepia seta sidra sorbato suero té ternera tocino tomate
    tomillo trucha trufa turrón uva vaca vacuno vainilla verdura vieira vinagre vino vitamina
    xantana yema yogur zanahoria zumo hueso pepita concha`,
  descriptor: `a agricultura ahumado al alto amarillo asado ascórbico azucarado blanco blando
    cálcico caramelizado cáscara cítrico cocido con concentrado condensado confitado congelado
    contienen corto crudo cultivo curado dados derivado desecado desgrasado deshidratado deshuesado
    desnatado dulce duro ecológico el en entero extra fresco frito fundido granos graso invertido la
    láctico laminado largo las liofilizado los marino medio mezcla microbiano mínimo modificado
    molido moscada natural negro oleico orgánico origen otro partir pasteurizado pelado piel polvo
    por potásico preparado procedente proporción rallado redondo refinado relleno rodajas rojo
    salado seco sódico sodio sórbico tiras tostado troceado trozo un variable vegetal verde virgen
    fuerza repostería panificable común leudante`,
  prose: `abierto antes atmósfera calidad carbono delicioso días elaborado envasado envase es España
    este fabricado fecha frigorífico hidratos hola lote lugar luz muy nuestro para preferentemente
    producto protectora que ración receta saturadas se su también valor ver`,
};
