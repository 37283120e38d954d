/**
 * Common label words of unsupported languages in Latin script.
 * None is a word of a supported language once its accents are removed.
 */
export const UNSUPPORTED_LANGUAGE_WORDS = {
  portuguese: `farinha açúcar leite óleo azeite ovo ovos milho manteiga queijo cebola alho cacau
    sumo suco levedura amêndoa amendoim frango feijão pode conter contém não vestígios traços
    cereais pão cerveja morango molho pimenta limão cenoura peixe porco ervilha laranja`,
  catalan: 'aigua llet llevat xocolata ametlla tomàquet',
  polish: 'mąka cukier woda mleko olej składniki może zawierać glutenu skrobia kasza bezglutenowy',
  czechAndSlovak: 'mouka múka lepku cukr cukor voda mléko složení zloženie obsahovat',
  nordic: `socker sukker vatten vand vann mjölk mælk smör olja rapsolja ingredienser innehålla
    innehåller indeholde inneholde spår spor glutenfri glutenfritt potatis kryddor jäst ägg grädde
    mel mjöl gær gjær løk løg fløde`,
  finnish: 'sokeri vesi suola maito ainekset ainesosat',
  baltic: 'miltai milti vanduo ūdens druska cukrus cukurs jahu sool suhkur',
  hungarian: 'liszt víz tej összetevők gluténmentes',
  romanian: 'făină zahăr apă sare lapte ulei conține',
  southSlavic: 'brašno šećer mlijeko ulje sastojci moka sladkor sestavine',
  turkish: 'unu şeker tuz süt yağı içindekiler içerir içerebilir glutensiz',
  indonesian: 'tepung gula minyak susu bahan komposisi',
  afrikaans: 'sout bestanddele speserye',
};

/** Without these, a claim such as "sem glúten" would be read as naming gluten. */
export const UNSUPPORTED_LANGUAGE_NEGATORS =
  'sem, não contém, isento de, bez, fără, utan, uden, uten';

/** The gluten grains of those languages. One of them anywhere on a label prevents reassurance. */
export const UNSUPPORTED_LANGUAGE_GRAINS = `centeio cevada aveia blat ordi sègol civada pszenna
  pszenny pszenica pszenicy żytnia żyto jęczmień jęczmienny słód owsiane pšeničná pšenice žitná
  ječmen ječný lepek vete vetemjöl hvede hvedemel hvete hvetemel råg rågmjöl rugmel kornmalt byg
  bygg havre havregryn vehnä vehnäjauho ruis ohra kaura búza búzaliszt rozs árpa zab grâu secară orz
  ovăz pšenično ječam buğday çavdar yulaf terigu gandum ströbröd skorpmjöl griljermel korppujauho mannagryn
  kviečių kviešu rugių rudzu miežių nisu nisujahu rukki hveiti koring gars hawer`;
