/**
 * Common label words, including the gluten grains, of unsupported languages in Latin script.
 * None is a word of a supported language once its accents are removed.
 */
export const UNSUPPORTED_LANGUAGE_WORDS = {
  portuguese: `farinha açúcar leite óleo azeite ovo ovos milho centeio cevada aveia manteiga queijo
    cebola alho cacau sumo suco levedura amêndoa amendoim frango feijão pode conter contém não
    vestígios traços cereais pão cerveja morango molho pimenta limão`,
  catalan: 'blat ordi sègol civada aigua llet llevat xocolata ametlla tomàquet',
  polish: `mąka pszenna pszenny pszenica pszenicy żytnia żyto jęczmień jęczmienny słód owsiane
    cukier woda mleko olej składniki może zawierać glutenu skrobia kasza bezglutenowy`,
  czechAndSlovak: `mouka múka pšeničná pšenice žitná ječmen ječný lepek lepku cukr cukor voda mléko
    složení zloženie obsahovat`,
  nordic: `vete vetemjöl hvede hvedemel hvete hvetemel råg rågmjöl rugmel kornmalt byg bygg havre
    havregryn socker sukker vatten vand vann mjölk mælk smör olja rapsolja ingredienser innehålla
    innehåller indeholde inneholde spår spor glutenfri glutenfritt potatis kryddor jäst ägg grädde`,
  finnish: 'vehnä vehnäjauho ruis ohra kaura sokeri vesi suola maito ainekset ainesosat',
  hungarian: 'búza búzaliszt liszt rozs árpa zab víz tej összetevők gluténmentes',
  romanian: 'făină grâu secară orz ovăz zahăr apă sare lapte ulei conține',
  southSlavic: 'brašno pšenično ječam šećer mlijeko ulje sastojci moka sladkor sestavine',
  turkish: 'buğday unu çavdar yulaf şeker tuz süt yağı içindekiler içerir içerebilir glutensiz',
  indonesian: 'tepung terigu gandum gula minyak susu bahan komposisi',
};

/** Without these, a claim such as "sem glúten" would be read as naming gluten. */
export const UNSUPPORTED_LANGUAGE_NEGATORS =
  'sem, não contém, isento de, bez, fără, utan, uden, uten';
