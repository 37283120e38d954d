import type { Lexicon } from '../vocabulary/types';

export const GERMAN_LEXICON: Lexicon = {
  food: `Aal Acetat Agave Ahorn Algen Alkohol Ananas Anis Antioxidationsmittel Apfel Aprikose
    Artischocke Ascorbat Ascorbinsäure Aubergine Backtriebmittel Bambus Bärlauch Basilikum Beere
    Bete Birne Blatt Blätter Blumenkohl Blüte Bohne Branntwein Brokkoli Brombeere Brühe Butter
    Calcium Carbonat Carotin Carrageen Cashew Champignon Chili Chlorid Citrat Citrone Creme Curry
    Dattel Diglyceride Dorsch Dressing Eigelb Eis Emmentaler Emulgator Endivie Ente Erbse Erdbeere
    Erdnuss Essig Ester Extrakt Farbstoff Feige Fenchel Feuchthaltemittel Filet Fleisch Flocken Fond
    Forelle Frucht Fruktose Füllung Gans Garnele Geflügel Gelatine Geliermittel Gemüse
    Gerinnungsmittel Geschmacksverstärker Gewürz Gräte Gummi Gurke Hagebutte Hähnchen Haselnuss Hefe
    Heidelbeere Hering Himbeere Hirsch Holunder Honig Hopfen Huhn Hühner Ingwer Isolat Jodat Joghurt
    Johannisbeere Kabeljau Kaffee Kakao Kalb Kalium Kapern Karamell Kardamom Karotte Käse Keim
    Kerbel Kichererbsen Kirsche Knoblauch Kohl Kohlensäure Konservierungsstoff Konzentrat Koriander
    Körner Kraut Kräuter Kresse Kreuzkümmel Kuh Kultur Kümmel Kürbis Kurkuma Lab Lachs Lactat Lamm
    Lauch Lebensmittel Leber Lecithin Liebstöckel Limette Lorbeer Magnesium Majoran Makrele
    Mandarine Mango Mangold Maracuja Marinade Mark Masse Meerrettich Melisse Melone Minze Mischung
    Mittel Mohn Möhre Molke Muskat Natrium Nelke Nitrit Öl Olive Orange Oregano Palm Paprika
    Pastinake Pektin Petersilie Pfeffer Pfifferling Pfirsich Pflanze Pflaume Phosphat Pilz Pinie
    Pistazie Porree Protein Pulver Püree Pute Quark Quitte Radieschen Rahm Raps Rauch Reh Rettich
    Rhabarber Rind Rosine Rosmarin Rübe Saft Sahne Salat Salbei Sanddorn Sardelle Sauce
    Säuerungsmittel Säure Säureregulator Schaf Schalotte Schinken Schlagsahne Schnittlauch
    Schokolade Scholle Schote Schwefeldioxid Schwein Sirup Soße Sorbat Sorbit Spargel Speck Spinat
    Sprosse Stabilisator Sultanine Süßungsmittel Tee Thunfisch Thymian Tomate Traube Trennmittel
    Trinkwasser Überzugsmittel Vanille Verdickungsmittel Wacholder Walnuss Wasser Wein Wirsing Wurst
    Würze Wurzel Xanthan Xylit Ziege Zimt Zitrone Zubereitung Zucchini Zwetschge Zwiebel Knochen
    Stein Küchenkräuter`,
  descriptor: `Acker Anbau andere Anteil Art biologisch bitter blanchiert blau Bourbon braun das dem
    den der dick die doppelt dunkel echt ein eingelegt enthalten entölt entrahmt Erzeugnis färbend
    fein fettarm flüssig frisch frittiert ganz gefriergetrocknet gegart gehackt gehärtet gekocht
    gelb gemahlen gepufft geräuchert geröstet gesalzen geschält gesüßt getrocknet Gewichtsanteil
    gewürzt gezuckert grün halb haltig hart hell im in jodiert karamellisiert klein Koch
    kontrolliert konzentriert Korn Landwirtschaft lang mager Meer mikrobiell mindestens mit
    modifiziert nativ Natur natürlich ökologisch pasteurisiert pflanzlich rein roh Rohr rot sauer
    schwarz See Speise stark Streifen Stück süß teilweise veränderlich weiß weich wild zart
    zerkleinert zweifach Stückchen Würfel Krümel Kruste Mantel Hülle Boden Splitter`,
  prose: `abführend auch auf bei bis bitte davon Deutschland durchschnittlich Ende für gekühlt
    geöffnet gesättigt geschützt haltbar hergestellt ich innerhalb ist Kohlenhydrate kühl
    Kühlschrank lecker Licht Minuten nach Packung Portion pro Produkt Qualität schütteln
    Schutzatmosphäre schützen Sie siehe sind Tag trocken übermäßig unser unter verarbeitet
    verbrauchen verpackt Verzehr vor Wärme werden wir wird wirken zu zum`,
};
