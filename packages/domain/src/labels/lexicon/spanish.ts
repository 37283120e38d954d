import type { Lexicon } from '../vocabulary/types';

export const SPANISH_LEXICON: Lexicon = {
  food: `aceite aceituna achicoria acidez ácido acidulante agua aguacate ajo albahaca albaricoque
    alcachofa alga alubia anacardo anchoa antiaglomerante antioxidante arándano atún avellana azafrán
    azúcar bacalao bicarbonato brócoli cabra cacao café calabacín calabaza calamar canela caña
    caramelo carne cebolla cerdo cereza champiñón cilantro ciruela citrato clavo cloruro col
    colorante comino conservador conservante corrector cuajo cúrcuma dátil edulcorante emulgente
    emulsionante escarola espárrago especia espesante espinaca estabilizador estabilizante extracto
    fermento frambuesa fresa fructosa fruta fruto gamba gasificante gelatina gelificante goma grasa
    hierba higo hortaliza jamón jarabe jengibre judía jugo laurel lecitina lechuga levadura limón
    maní manteca mantequilla manzana mejillón melocotón menta merluza miel nabina naranja nata
    nitrito nueces nuez oliva orégano oveja palma pasa pavo pectina pepino pera perejil pimentón
    pimienta pimiento piña piñón pistacho plátano pollo potenciador puerro pulpa puré queso
    remolacha romero salsa sorbato suero té ternera tocino tomate tomillo uva vaca vacuno vainilla
    verdura vinagre vino vitamina xantana yema yogur zanahoria zumo`,
  descriptor: `a agricultura al alto ascórbico blanco cálcico cáscara cítrico cocido con concentrado
    contienen crudo derivado deshidratado desgrasado desnatado dulce duro ecológico el en entero
    extra fresco frito la láctico las los marino mínimo modificado molido natural negro oleico
    origen otro pasteurizado pelado polvo por potásico procedente proporción refinado relleno rojo
    seco sódico sodio tostado trozo un variable vegetal verde virgen`,
  prose: `abierto antes atmósfera calidad carbono delicioso días elaborado envasado envase es España
    este fabricado fecha frigorífico hidratos hola lote lugar luz muy nuestro para preferentemente
    producto protectora que ración receta saturadas se su también valor ver`,
};
