import type { Lexicon } from '../vocabulary/types';

export const DUTCH_LEXICON: Lexicon = {
  food: `aardbei abrikoos abrikozen ananas antioxidant appel arachide azijn banaan basilicum bes bessen
    bieslook biet bloemkool boon boter cacao carbonaat champignon chocolade citroen concentraat
    conserveermiddel dadel eigeel eiwit emulgator erwt extract framboos frambozen fruit gelatine
    geleermiddel gember gist glansmiddel gom groente ham hazelnoot honing kaas kalium kaneel karamel
    kers kikkererwten kip kleurstof knoflook koffie komijn komkommer kool koolzaad koriander kruiden
    kurkuma lecithine massa middel natrium noot nootmuskaat olie oliën olijf olijven palm paprika
    pectine peer peper peren perzik peterselie poeder pompoen prei puree raapzaad rietsuiker
    rijsmiddel room rozemarijn rozijn rund sap saus sinaasappel siroop smaakversterker specerij
    spinazie stabilisator stremsel stroop suiker thee tijm tomaat tomaten tonijn ui uien vanille
    varken verdikkingsmiddel vezel vlees vlokken voedingszuur vrucht vulling walnoot walnoten water
    wei wijn wortel yoghurt zalm zee zoetstof zuur zuursel zuurteregelaar druif druiven`,
  descriptor: `andere bevattende bruin de een extra gebrand geconcentreerd gedeeltelijk gedroogd
    gehard gejodeerd gekookt gele gemalen gemodificeerd gepasteuriseerd gerookt geroosterd groen
    halfvolle het in landbouw mager met natuurlijk oorsprong plantaardig pure rode rood scharrel
    stukjes teelt verhouding vers volle wisselende wit witte zoet zwart`,
  prose: `atmosfeer beschermende bij dagen dat deze dit donker droog gekoeld gemaakt gemiddelde
    geproduceerd houdbaar ik koel koelkast koolhydraten kwaliteit na onder ons onze ook op per portie
    product te tot verpakking verpakt verwerkt verzadigde voor waar waarvan wij worden wordt zie zijn`,
};
