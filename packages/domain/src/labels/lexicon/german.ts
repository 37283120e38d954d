import type { Lexicon } from '../vocabulary/types';

export const GERMAN_LEXICON: Lexicon = {
  food: `Alkohol Ananas Antioxidationsmittel Apfel Aprikose Ascorbinsäure Backtriebmittel Basilikum
    Beere Birne Blatt Blätter Blumenkohl Blüte Bohne Branntwein Brokkoli Brühe Butter Carbonat Carotin
    Carrageen Champignon Chlorid Citrat Citrone Creme Dattel Diglyceride Eigelb Emulgator Emmentaler
    Erbse Erdbeere Erdnuss Essig Extrakt Farbstoff Feige Fenchel Feuchthaltemittel Filet Fleisch
    Flocken Frucht Fruktose Füllung Gelatine Geliermittel Gemüse Geschmacksverstärker Gewürz Gummi
    Gurke Hähnchen Haselnuss Hefe Heidelbeere Hering Himbeere Holunder Honig Hopfen Huhn Hühner
    Ingwer Jodat Joghurt Johannisbeere Kaffee Kakao Kalium Karamell Karotte Käse Kichererbsen Kirsche
    Knoblauch Kohl Kohlensäure Konservierungsstoff Konzentrat Koriander Kraut Kräuter Kultur Kümmel
    Kürbis Kurkuma Lab Lachs Lauch Lecithin Liebstöckel Lorbeer Majoran Mark Masse Minze Mittel Möhre
    Mohn Molke Muskat Natrium Nelke Nitrit Öl Olive Orange Palm Paprika Pektin Petersilie Pfeffer
    Pfirsich Pflanze Pflaume Phosphat Pilz Pistazie Pulver Püree Pute Quark Rahm Raps Rauch Rind
    Rosine Rosmarin Rübe Saft Sahne Säuerungsmittel Säure Säureregulator Schinken Schnittlauch
    Schokolade Schwein Sirup Sorbat Soße Speck Spinat Stabilisator Süßungsmittel Tee Teig Thunfisch
    Thymian Tomate Traube Trennmittel Überzugsmittel Vanille Verdickungsmittel Walnuss Wasser Wein
    Wurst Würze Wurzel Xanthan Zimt Zitrone Zubereitung Zwiebel`,
  descriptor: `Anbau andere Anteil biologisch das dem den der die dunkel ein entölt Erzeugnis fein
    fettarm frisch ganz gefriergetrocknet gehackt gehärtet gekocht gelb gemahlen geräuchert geröstet
    geschält getrocknet Gewichtsanteil grün haltig hart im in jodiert kontrolliert konzentriert
    Landwirtschaft mager Meer mindestens mit modifiziert nativ natürlich ökologisch pasteurisiert
    pflanzlich roh Rohr rot sauer schwarz Speise Stück süß teilweise veränderlich weich weiß`,
  prose: `auch auf bei bis bitte Deutschland durchschnittlich Ende für gekühlt geöffnet gesättigt
    geschützt haltbar hergestellt ich innerhalb ist Kohlenhydrate kühl Kühlschrank lecker Licht
    Minuten nach Packung Portion pro Produkt Qualität schütteln Schutzatmosphäre schützen Sie siehe
    sind Tag trocken unser unter verarbeitet verbrauchen verpackt vor Wärme werden wir wird zu zum davon`,
};
