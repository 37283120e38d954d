import type { Lexicon } from '../vocabulary/types';

export const SPANISH_LEXICON: Lexicon = {
  food: `aceite aceituna acelga acetato achicoria acidez ácido acidulante aditivo agua aguacate ajo
    albahaca albaricoque alcachofa alga alubia amonio anacardo anchoa antiaglomerante antioxidante
    arándano atún avellana azafrán azúcar bacalao batata berenjena bicarbonato boniato boquerón
    brócoli caballa cabra cacao café calabacín calabaza calamar calcio caldo camarón caña canela
    cangrejo caramelo carbonato carne caroteno carragenano cebolla cerdo cereza champiñón chirivía
    cilantro ciruela citrato clavo cloruro coagulante cobertura col coliflor colorante comino
    condimento conservador conservante copo cordero corrector cuajo cúrcuma dátil diglicérido
    edulcorante elote emulgente emulsionante eneldo eritorbato escarola espárrago especia espesante
    espinaca estabilizador estabilizante extracto fermento fosfato frambuesa fresa fructosa fruta
    fruto gamba gasificante gelatina gelificante germen glutamato goma granada grasa grosella hierba
    hierro higo hinojo hoja hortaliza humectante humo jamón jarabe jengibre judía jugo laurel
    lechuga lecitina leudante levadura lima limón lisozima lomo mandarina maní manteca mantequilla
    manzana maracuyá mazapán mejillón melocotón melón menta merluza metabisulfito miel nabina nabo
    naranja nata niacina nitrito nueces nuez oliva orégano oveja palma panela pasa pato pavo pechuga
    pectina pepino pera perejil pimentón pimienta pimiento piña piñón pipa pistacho plátano
    polifosfato pollo pomelo pota potasio potenciador puerro pulpa pulpo puré queso regulador
    remolacha requesón romero saborizante sacarosa salsa sardina seta sidra sorbato suero té ternera
    tocino tomate tomillo turrón uva vaca vacuno vainilla verdura vinagre vino vitamina xantana yema
    yogur zanahoria zumo`,
  descriptor: `a agricultura ahumado al alto amarillo asado ascórbico azucarado blanco blando
    cálcico caramelizado cáscara cítrico cocido con concentrado condensado confitado congelado
    contienen crudo cultivo curado dados derivado desecado desgrasado deshidratado deshuesado
    desnatado dulce duro ecológico el en entero extra fresco frito fundido granos graso invertido la
    láctico laminado las liofilizado los marino mezcla microbiano mínimo modificado molido moscada
    natural negro oleico orgánico origen otro partir pasteurizado pelado piel polvo por potásico
    preparado procedente proporción rallado refinado relleno rodajas rojo salado seco sódico sodio
    sórbico tiras tostado troceado trozo un variable vegetal verde virgen`,
  prose: `abierto antes atmósfera calidad carbono delicioso días elaborado envasado envase es España
    este fabricado fecha frigorífico hidratos hola lote lugar luz muy nuestro para preferentemente
    producto protectora que ración receta saturadas se su también valor ver`,
};
