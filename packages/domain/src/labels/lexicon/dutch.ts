import type { Lexicon } from '../vocabulary/types';

export const DUTCH_LEXICON: Lexicon = {
  food: `aardbei abrikoos abrikozen ananas andijvie ansjovis antioxidant appel arachide asperge
    augurk azijn banaan basilicum bes bessen bieslook biet bloemen bloemkool boon bosui boter
    bouillon braam broccoli cacao carbonaat caroteen cashew champignon chocolade citroen concentraat
    conserveermiddel courgette dadel dille dressing druif druiven eend eigeel eiwit emulgator enzym
    erwt extract filet foelie forel fosfaat framboos frambozen fruit garnalen gelatine geleermiddel
    gember gist glansmiddel gom graat graten groente ham haring hazelnoot honing hulpstof ijzer kaas
    kabeljauw kalium kalkoen kaneel kappertjes karamel kardemom karnemelk kers kikkererwten kip
    kippen kleurstof knoflook koffie komijn komkommer kool koolzaad koriander korrel kruiden
    kruidnagel kurkuma laurier lavas lecithine limoen makreel mango massa melasse meloen middel
    mossel munt natrium noot nootmuskaat olie oliën olijf olijven oregano paksoi palm paprika
    pastinaak pectine peen peer peper peren perzik peterselie poeder pompoen prei pruim puree
    raapzaad rabarber radijs rietsuiker rijsmiddel rook room roosjes rozemarijn rozijn rucola rund
    sap saus schil schol sinaasappel siroop sla slagroom smaakversterker sorbaat specerij
    sperziebonen spinazie spruit stabilisator stremsel stroop suiker taugé thee tijm tomaat tomaten
    tonijn ui uien vanille varken venkel verdikkingsmiddel vezel vijg vitamine vlees vlokken
    voedingszuur vrucht vulling walnoot walnoten water wei wijn witlof wortel yoghurt zalm zee
    zoetstof zuur zuursel zuurteregelaar tomatenpasta sesampasta cacaopasta hazelnootpasta
    dadelpasta amandelpasta kruidenpasta currypasta chocoladepasta notenpasta botjes schaal`,
  descriptor: `andere bevatten bevattende blad blauw bleek bruin de dierlijk door een extra gebakken
    gebrand gebroken geconcentreerd gedeeltelijk gedroogd gegaard gehard geheel gehydrolyseerd
    gejodeerd gekarameliseerd gekookt gele gemalen gemodificeerd gepasteuriseerd gepeld gepoft
    gerookt geroosterd gesuikerd gezouten goedgekeurd groen halfvolle het in jong knol landbouw
    mager met natuur natuurlijk ongeraffineerd oorsprong oplos plantaardig pure rode rood scharrel
    stukjes teelt toegevoegd veld verhouding vers volle wisselende wit witte zoet zongedroogd zure
    zwart patent zelfrijzend stukje blokjes kruimel kruim korst laag bodem`,
  prose: `atmosfeer beschermende bij dagen dat deze dit donker droog gekoeld gemaakt gemiddelde
    geproduceerd houdbaar ik koel koelkast koolhydraten kwaliteit na onder ons onze ook op per portie
    product te tot verpakking verpakt verwerkt verzadigde voor waar waarvan wij worden wordt zie zijn`,
};
