import type { Lexicon } from '../vocabulary/types';

export const ENGLISH_LEXICON: Lexicon = {
  food: `acacia acai acerola acesulfame acetate acid acidifier acidity acidophilus acidulant agar
    agave agent albumen alcohol alfalfa algae alginate alkali allspice aloe alum aluminium aluminum
    ammonia ammonium amylase anchovy anise aniseed annatto anthocyanin antioxidant apple apricot
    aquafaba artichoke arugula ascorbate asiago asparagus aspartame aubergine avocado bacon bacteria
    bamboo baobab bark basil basmati bass bay bechamel beef beeswax beet beetroot benzoate bergamot
    berry bha bht bicarbonate bifidobacterium biotin bisulfite blackberry blackcurrant blossom
    blueberry bone bonito bouillon bourbon brandy brazil breast brie brine broccoli broth bulgaricus
    butter butterfat buttermilk butternut cabbage cacao caffeine camembert candy cane canola
    cantaloupe caper capsicum caramel caraway carbonate carboxymethylcellulose cardamom carmine
    carnauba carotene carrageenan carrot casei casein caseinate casing cayenne celeriac cellulose
    chamomile chard cheddar cheese cherry chervil chicken chicory chile chili chilli chip chipotle
    chive chloride chlorophyll chocolate cholecalciferol chorizo chutney cider cilantro cinnamon
    citrate citrus clam clementine clove cochineal cocoa cod coffee cola colby coleslaw collagen
    collard color coloring colour colouring concentrate copper cordial coriander cornmeal cottonseed
    courgette crab cranberry cream creamer cress cucumber culture cumin curcumin curd currant curry
    custard cyanocobalamin dandelion date dextrin diacetate dicalcium diglyceride dill dioxide
    diphosphate dipotassium disodium dressing duck dulse dye edta eggplant elderberry elderflower
    emmental emulsifier endive enhancer enzyme erythorbate erythritol espresso essence ester extract
    extractive fennel fenugreek feta fig fillet filling flake flower folate fructose fruit fudge
    galangal garlic gelatin gelatine gellan germ ghee gherkin gin ginger ginseng glaze gluconate
    glucono glutamate glyceride glycerin glycerine glycerol glycol glycoside goat goji gooseberry
    gouda grape grapefruit grass gravy grits groat gruyere guacamole guanylate guarana guava gum
    habanero haddock hake halibut halloumi ham harissa hazel heart herb herring hexametaphosphate
    hibiscus hickory hoki honey honeydew hop horseradish hummus husk hydrochloride hydrogen
    hydroxide ice icing inhibitor inosinate inulin iodate iodide isolate jackfruit jalapeno jam
    jasmine jelly juice juniper kale kefir kelp kernel ketchup kidney kimchi kiwi kohlrabi kombucha
    lactase lactate lactobacillus lactone lactylate lamb lard lavender laver leaf leavening leaves
    lecithin leek legume lemon lemonade lemongrass lettuce licorice lime liqueur liquor liquorice
    liver lobster locust lovage lucuma lychee maca macadamia mace mackerel magnesium maltol mandarin
    manganese mango mannitol maple margarine marinade marjoram marmalade marshmallow marzipan
    mascarpone matcha mayonnaise meal meat melon menthol metabisulfite metabisulphite
    methylcellulose milkfat mince mineral mint mirin miso mizuna molasses monocalcium monoester
    monoglyceride monohydrate mononitrate monosodium monostearate moringa mozzarella mulberry
    mushroom mussel mutton natamycin nectar nectarine neotame nettle niacin niacinamide nib nitrate
    nitrite nitrogen nori nougat nutmeg octopus oil okra oleoresin olive onion orange oregano
    orthophosphate oxide oyster palm palmitate pancetta paneer pantothenate papain papaya paprika
    parmesan parsley parsnip passion paste peach pear pectin peel pepper peppercorn peppermint
    pepperoni persimmon pesto pgpr phenylalanine phosphate pickle pimento pine pineapple pit plum
    polenta pollock polydextrose polyglycerol polyphosphate polyricinoleate polysorbate pomegranate
    popcorn poppy porcini pork poultry praline prawn preservative propionate propylene prosciutto
    provolone prune pulp puree pyridoxine pyrophosphate quince quinine radicchio radish raisin
    rapeseed raspberry regulator relish rennet rhubarb riboflavin ricotta rind rocket romaine romano
    rooibos root rose rosehip rosemary rum rutabaga saccharin safflower saffron sage salad salami
    salmon salsa sardine sauce sauerkraut sausage scallion scallop seafood seasoning seaweed shallot
    shea shell shellac sherry shiitake shoot shortening shrimp silicate silicon skin smoke soda
    solid sorbate sorbitan sorbitol sorrel soup spearmint spice spinach spirit spirulina sprout
    squash squid stabiliser stabilizer starter steak stearate stearoyl stevia steviol stock stone
    strawberry sucralose sucrose suet sulfate sulphate sultana sumac swede sweetcorn sweetener syrup
    tahini tallow tamari tamarind tangerine tarragon tartar tartrate taurine tbhq tea tempeh
    tetrasodium thermophilus thiamin thiamine thickener thyme tilapia tocopherol toffee tofu tomato
    topping treacle tricalcium triglyceride triphosphate tripolyphosphate trisodium trout truffle
    tuna turkey turmeric turnip tzatziki vanilla vanillin veal vegetable venison verbena vermouth
    vinegar vodka wakame wasabi water watercress watermelon wax whey whisky wine xanthan xylitol
    yeast yoghurt yogurt yolk zest zinc zucchini`,
  descriptor: `a acetic active added agave aged alkalized all alpha also american amount an
    anhydrous animal anti anticaking any arabic arabica aromatic artificial as ascorbic at atlantic
    australian autolyzed baby baked baker baking balsamic belgian bell beta bit bitter black
    blanched bleached blue boiled boneless brewed british by caking california candied caramelised
    caramelized carbon carbonated caster certified chinese chopped chunk citric clarified coated
    coating cold concentrated condensed confectioner containing content cooked cow cracked crushed
    crystal cube cultured cured curly cut dark degermed dehydrated delta desiccated diced dijon
    distilled dry dusted dutch each edible english enriched essential ethyl evaporated expeller
    extra fair fairtrade farmed fatty fed fermented ferric ferrous filtered fire firming flavored
    flavoured folic following food for fortified fragment freeze french fresh freshness fried frozen
    full fully fumaric g gel gelling glazing golden grade granulated granule grated greek green
    grilled grown half halves hard heavy high himalayan homemade hot hulled humectant hydrated
    hydrogenated hydrolysed hydrolyzed in includes including indian infused instant invert iodised
    iodized irish isolated italian jack kg kosher l lactic lake large lean less light liquid live
    long low lowfat maintain malic mashed mass mature max mcg mechanically medium methyl mexican mg
    microbial mild milled min minced minimum mixed mixture ml modified moisture mold mono monterey
    more natural naturally navy nil non none nonfat northern nutritional oleic on one origin other
    oz pacific part partially pasteurised pasteurized patent pearl peeled percent phosphoric pickled
    piece pink pinto pitted plain plant plus pod powdered precooked prepared preserve preserved
    pressed prevent process processed processing promote proportion protect pure purified purple
    purpose raising raw reconstituted red reduced refined regular rehydrated rendered retain
    retention ripe rising roast rolled s salted scottish sea seasoned seedless self semi semisweet
    separated sheep shelled shredded sifted skim skimmed skinless skipjack slice sliced small smoked
    soft soluble sorbic sour spanish sparkling split spread spring star steamed steel strong style
    sulfur sulphur sun sundried superfine sustainable sweet sweetened swiss table tart tartaric
    textured thai than the thickening titanium to total trade tree two unbleached unbromated
    unenriched unrefined unsalted unsweetened variable varying vegan vegetarian virgin vital
    whipping wild with young`,
  prose: `about add address advice after again allergic allergy always am anything are atmosphere
    available avoid away bag bake bar barely barn batch be beat because been before below best
    better boil bottle bowl box brand bring but buy cal call can carbohydrate care carton cheat
    check children chill choking cholesterol classic co com come company condition consume
    consumption contact container cook cooking cool country creamy crunchy customer daily day
    delicious detail diet dietary direct do does dog drain drink easy eat eating effect email end
    energy england every excessive fact family farm favourite feel finest first floor floury fox
    freezing fridge front get go good great guarantee had happy has have he health healthy heat
    hello help her here his home hour how i if inc information intake into is it its just kcal keep
    kj know label laxative lid life like limited list little look love lovely ltd made mail make
    mall manufactured many me microwave minute moment most much my name need net new now number
    occur off once only open opened opening order our out oven over pack package packaged packaging
    packed packet people per perfect phone place plastic please portion pour premium price produce
    produced product protective quality quick range ready real receipt recipe recycle recycled
    recycling reference remove rich right road safer satisfied saturated saturates see serving shake
    she should simply since size smelt smooth snack so some source special spell spent spilt stir
    street sufferer suitable sunlight take taste tasty tel test text thank that their them then
    there these they this those time today top trademark trans tray treat typical uk until up us usa
    use used using value very visit warning was we website weight well were what when where which
    while who why will within world would www year you your`,
};
