import type { Lexicon } from '../vocabulary/types';

export const ENGLISH_LEXICON: Lexicon = {
  food: `abalone acacia acai acerola acesulfame acetate acid acidifier acidity acidophilus acidulant
    adzuki agar agave agent ajwain albacore albumen alcohol alfalfa algae alginate alkali allspice
    aloe alum aluminium aluminum amla ammonia ammonium amylase anchovy angelica anise aniseed
    annatto anthocyanin antioxidant apple apricot aquafaba aronia artichoke arugula asafoetida
    ascorbate ashwagandha asiago asparagus aspartame aubergine avocado bacon bacteria bamboo baobab
    barberry bark basil basmati bass bay bechamel beef beeswax beet beetroot benzoate bergamot berry
    bha bht bicarbonate bifidobacterium bilberry biotin bison bisulfite blackberry blackcurrant
    blossom blueberry bone bonito borage borlotti bouillon bourbon boysenberry brandy brazil bream
    breast brie brine brisket broccoli broth buffalo bulgaricus burdock butter butterfat buttermilk
    butternut cabbage cacao caffeine calamari camembert candy cane cannellini canola cantaloupe
    caper capsicum caramel caraway carbonate carboxymethylcellulose cardamom carmine carnauba
    carotene carp carrageenan carrot casei casein caseinate casing cassia caviar cayenne celeriac
    cellulose chamomile chanterelle chard cheddar cheese cherry chervil chia chicken chicory chile
    chili chilli chip chipotle chive chloride chlorophyll chocolate cholecalciferol chorizo chutney
    cider cilantro cinnamon citrate citrus clam clementine clove cochineal cocoa cod coffee cola
    colby coleslaw collagen collard color coloring colour colouring concentrate copper cordial
    coriander cornmeal cottonseed coulis courgette crab cranberry crayfish cream creamer cress
    cucumber culture cumin curcumin curd currant curry custard cuttlefish cyanocobalamin daikon
    damson dandelion dashi date dextrin diacetate dicalcium diglyceride dill dioxide diphosphate
    dipotassium disodium dressing duck dulse dye echinacea edta eel eggplant elderberry elderflower
    emmental emulsifier endive enhancer enzyme erythorbate erythritol espresso essence ester
    eucalyptus extract extractive fennel fenugreek feta fig fillet filling flake flounder flower
    folate fondant fructose fruit fudge galangal gammon ganache garlic gelatin gelatine gellan germ
    ghee gherkin gin ginger ginseng glaze gluconate glucono glutamate glyceride glycerin glycerine
    glycerol glycol glycoside goat goji goose gooseberry gouda grape grapefruit grass gravy
    greengage grits groat gruyere guacamole guanylate guarana guava gum habanero haddock hake
    halibut halloumi ham haricot harissa hawthorn hazel heart herb herring hexametaphosphate
    hibiscus hickory hoki honey honeydew hop horseradish hummus husk hydrochloride hydrogen
    hydroxide hyssop ice icing inhibitor inosinate inulin iodate iodide isolate jackfruit jalapeno
    jam jasmine jelly juice juniper kale kefir kelp kernel ketchup kidney kimchi kiwi kohlrabi kombu
    kombucha kumquat lactase lactate lactobacillus lactone lactylate lamb langoustine lard lavender
    laver leaf leavening leaves lecithin leek legume lemon lemonade lemongrass lettuce licorice lime
    linden lingonberry liqueur liquor liquorice liver lobster locust loganberry loin lotus lovage
    lucuma lychee maca macadamia mace mackerel magnesium mahi mallard mallow maltol mandarin
    manganese mango mannitol maple margarine marigold marinade marjoram marmalade marrow marshmallow
    marzipan mascarpone matcha mayonnaise meal meat melon menthol meringue metabisulfite
    metabisulphite methylcellulose milkfat mince mineral mint mirin miso mizuna molasses monkfish
    monocalcium monoester monoglyceride monohydrate mononitrate monosodium monostearate morel
    moringa mozzarella mulberry mullet mushroom mussel mutton natamycin nectar nectarine neotame
    nettle niacin niacinamide nib nigella nitrate nitrite nitrogen nori nougat nutmeg oak octopus
    oil okra oleoresin olive onion orange oregano orthophosphate oxide oxtail oyster palm palmitate
    pancetta paneer pantothenate papain papaya paprika parmesan parsley parsnip partridge passata
    passion paste pastrami peach pear pectin peel pepper peppercorn peppermint pepperoni perch
    persimmon pesto pgpr pheasant phenylalanine phosphate physalis pickle pike pilchard pimento pine
    pineapple pit plaice plum polenta pollack pollen pollock polydextrose polyglycerol polyphosphate
    polyricinoleate polysorbate pomegranate pomelo popcorn poppy porcini pork poultry praline prawn
    preservative propionate propylene prosciutto provolone prune pulp puree pyridoxine pyrophosphate
    quail quark quince quinine rabbit radicchio radish raisin rapeseed raspberry redcurrant
    regulator relish rennet rhubarb rib riboflavin ricotta rind rocket roe romaine romano rooibos
    root rose rosehip rosemary rum rutabaga saccharin safflower saffron sage saithe salad salami
    salmon salsa samphire sardine satsuma sauce sauerkraut sausage savory scallion scallop seafood
    seasoning seaweed sediment shallot shea shell shellac sherry shiitake shoot shortening shot
    shrimp silicate silicon sirloin skin smoke snapper soda sole solid sorbate sorbitan sorbitol
    sorrel soup spearmint spice spinach spirit spirulina sprat sprout squash squid stabiliser
    stabilizer starter steak stearate stearoyl stevia steviol stilton stock stone strawberry
    sucralose sucrose suet sulfate sulphate sultana sumac swede sweetcorn sweetener swordfish syrup
    tahini tallow tamari tamarind tangerine tarragon tartar tartrate taurine tbhq tea tempeh
    tetrasodium thermophilus thiamin thiamine thickener thigh thyme tilapia tocopherol toffee tofu
    tomatillo tomato topping treacle tricalcium triglyceride tripe triphosphate tripolyphosphate
    trisodium trout truffle tuna turbot turkey turmeric turnip tzatziki valerian vanilla vanillin
    veal vegetable venison verbena vermouth vinegar vodka wakame wasabi water watercress watermelon
    wax whey whiskey whisky whiting wine wing xanthan xylitol yeast yerba yoghurt yogurt yolk yuzu
    zest zinc zucchini vit pip`,
  descriptor: `a acetic active added agave aged alaskan alkalized all alpha also american amount an
    anhydrous animal anti anticaking any arabic arabica arborio aromatic artificial as ascorbic
    assam at atlantic australian autolyzed baby baked baker baking balsamic belgian bell beta bit
    bitter black blanched bleached blond blonde blue boiled boneless bramley bred brewed british
    broad by caking california candied caramelised caramelized carbon carbonated caster certified
    ceylon chinese chopped chunk chunky citric clarified coated coating cold colombian concentrated
    condensed confectioner containing content cooked cow cracked crushed crystal cube cultured cured
    curly cut darjeeling dark degermed deglet dehydrated delta demerara desiccated diced dijon
    distilled dry dusted dutch each earl edible english enriched essential ethiopian ethyl
    evaporated expeller extra fair fairtrade farmed fatty fed fermented ferric ferrous filtered fire
    firming flavored flavoured folic following food for fortified four fragment freeze french fresh
    freshness fried frozen full fully fumaric g gala gel gelling glazing golden grade granny
    granulated granule grated greek green grey grilled grown half halves hard heavy high himalayan
    homemade hot hulled humectant hydrated hydrogenated hydrolysed hydrolyzed in includes including
    indian infused instant invert iodised iodized irish isolated italian jack kalamata kenyan kg
    kosher l lactic lake large lean less light liquid live long low lowfat madagascan maintain malic
    manuka mashed mass mature max mcg mechanically medium medjool melt melted methyl mexican mg
    microbial mild milled min minced minimum mixed mixture ml modified moisture mold mono monterey
    more muscovado natural naturally navy nil non none nonfat noor northern nour nutritional oleic
    on one origin other oz pacific part partially pasteurised pasteurized patent pearl peeled pekoe
    percent phosphoric pickled piece pink pinto pitted plain plant plus pod powdered precooked
    prepared preserve preserved pressed prevent process processed processing promote proportion
    protect pure purified purple purpose raising raw reconstituted red reduced refined regular
    rehydrated rendered retain retention ripe rising roast robusta rolled s salted scottish sea
    seasoned seedless self semi semisweet sencha separated sheep shelled shredded sifted skim
    skimmed skinless skipjack slice sliced small smith smoked sockeye soft soluble sorbic sour
    spanish sparkling split spread spring star steamed steel strong style sulfur sulphur sun
    sundried superfine sushi sustainable sweet sweetened swiss table tart tartaric textured thai
    than the thickening titanium to total trade tree turbinado two unbleached unbromated unenriched
    unrefined unsalted unsweetened valencia variable varying vegan vegetarian virgin vital whipping
    wild with yellowfin young maltese`,
  prose: `about add address advice after again age allergic allergy always am anything approved are
    atmosphere available avoid away bag bake bar barely barn batch be beat because been before below
    best better boil bottle bowl box brand break breed bring but buy cal call can carbohydrate care
    carton cheap cheat check children chill choking cholesterol classic co com come company
    condition consume consumption contact container cook cooking cool country creamy crunchy
    customer daily day delicious detail diet dietary direct do does dog drain drink easy eat eating
    effect email end energy england every excessive fact family farm favourite feel finest first
    floor floury fox freezing fridge front fry get go good great guarantee had happy has have he
    health healthy heat hello help her here his home hour hours how i if inc information intake into
    is it its just kcal keep kj know label laxative licensed lid life like limited list little look
    love lovely ltd made mail make mall manufactured many matter me microwave minute moment month
    most much my name need net new now number occur off old once only open opened opening order our
    out oven over pack package packaged packaging packed packet pantry people per perfect phone
    place plastic please portion pour premium price produce produced product protective quality
    quick range ready real receipt recipe recycle recycled recycling reference remove rich right
    road safer satisfied saturated saturates see serving shake she should simply since size smelt
    smooth snack so society some source special spell spent spilt stir street sufferer suitable
    sunlight take taste tasty tel test text thank that their them then there these they this those
    time today top trademark trans tray treat typical uk under until up us usa use used using value
    very visit warning was we website weight well were what wheel when where which while who why
    will within world would www year you your`,
};
