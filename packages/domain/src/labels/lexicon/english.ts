import type { Lexicon } from '../vocabulary/types';

export const ENGLISH_LEXICON: Lexicon = {
  food: `acacia acai acerola acesulfame acetate acid acidity acidulant acidifier agar agave agent
    albumen alcohol alfalfa algae alginate alkali allspice aloe aluminium aluminum ammonium amylase
    anchovy anise aniseed annatto anthocyanin antioxidant apple apricot artichoke arugula ascorbate
    asparagus aspartame aubergine avocado bacon bacteria bamboo bark basil basmati bass bay beef
    beeswax beet beetroot benzoate bergamot berry bha bht bicarbonate biotin bisulfite blackberry
    blackcurrant blossom blueberry bone bouillon brandy brazil breast brie brine broccoli broth
    butter butterfat buttermilk butternut cabbage cacao caffeine candy cane canola cantaloupe caper
    capsicum caramel caraway carbonate cardamom carmine carnauba carotene carrageenan carrot casein
    caseinate casing cayenne cellulose chamomile chard cheddar cheese cherry chervil chicken chicory
    chile chili chilli chip chipotle chive chloride chlorophyll chocolate chorizo chutney cider
    cilantro cinnamon citrate citrus clam clementine clove cochineal cocoa cod coffee cola collagen
    color coloring colour colouring concentrate coriander cornmeal cottonseed courgette crab
    cranberry cream cress cucumber culture cumin curcumin curd currant curry custard date dextrin
    diglyceride dill dioxide diphosphate disodium duck edta eggplant elderberry elderflower
    emulsifier endive enzyme erythorbate erythritol essence ester extract extractive fennel
    fenugreek feta fig fillet filling flake flower folate fructose fruit fudge galangal garlic
    gelatin gelatine gellan ghee gherkin gin ginger ginseng glaze gluconate glutamate glyceride
    glycerin glycerine glycerol glycol glycoside goat goji gooseberry gouda grape grapefruit grass
    gravy groat guanylate guava gum haddock hake halloumi ham hazel heart herb herring hibiscus
    honey hop horseradish hummus husk hydrochloride hydroxide ice icing inosinate inulin iodate
    iodide isolate jalapeno jam jasmine jelly juice juniper kale kefir kelp kernel ketchup kidney
    kiwi kombucha lactase lactate lactobacillus lactylate lamb lard lavender leaf leavening leaves
    lecithin leek legume lemon lemongrass lettuce licorice lime liqueur liquor liquorice liver
    lobster locust lovage lychee macadamia mace mackerel magnesium mandarin mango mannitol maple
    margarine marinade marjoram marshmallow marzipan mascarpone matcha mayonnaise meal meat melon
    menthol metabisulfite metabisulphite milkfat mineral mint mirin miso molasses monoglyceride
    mononitrate monosodium mozzarella mushroom mussel mutton nectar nectarine nettle niacin
    niacinamide nib nitrate nitrite nitrogen nori nougat nutmeg octopus oil okra oleoresin olive
    onion orange oregano oxide oyster palm palmitate pantothenate papaya paprika parmesan parsley
    parsnip passion paste peach pear pectin peel pepper peppercorn peppermint pepperoni pesto
    phosphate pickle pimento pine pineapple pit plum polenta pollock polydextrose polyphosphate
    polysorbate pomegranate popcorn poppy pork poultry prawn preservative propionate prune pulp puree
    pyridoxine pyrophosphate radicchio radish raisin rapeseed raspberry regulator rennet rhubarb
    riboflavin ricotta rind rocket romaine rooibos root rose rosehip rosemary rum saccharin safflower
    saffron sage salad salami salmon salsa sardine sauce sauerkraut sausage scallion scallop
    seafood seasoning seaweed shallot shea shell shellac sherry shortening shrimp silicon skin smoke
    soda solid sorbate sorbitol soup spearmint spice spinach spirit spirulina sprout squash squid
    stabiliser stabilizer steak stearate stevia stock stone strawberry sucralose sucrose sulfate
    sulphate sultana sumac swede sweetcorn sweetener syrup tahini tamari tamarind tangerine tarragon
    tartar tartrate taurine tbhq tea tempeh thiamin thiamine thickener thyme tilapia tocopherol
    toffee tofu tomato treacle trout truffle tuna turkey turmeric turnip vanilla vanillin veal
    vegetable venison vermouth vinegar vodka wasabi water watercress watermelon wax whey whisky wine
    xanthan xylitol yeast yoghurt yogurt yolk zest zinc zucchini maltol`,
  descriptor: `a acetic active added aged agave all alpha also amount an anti anticaking any arabic
    arabica aromatic artificial as ascorbic at atlantic autolyzed baby baked baking balsamic bell
    beta bitter black blanched bleached blue boiled boneless by caking candied caramelised
    caramelized carbon carbonated caster certified chopped chunk citric clarified coated coating
    cold concentrated condensed containing content cooked cow cracked crushed crystal cube cultured
    cured cut dark dehydrated desiccated diced dijon distilled dry each edible enriched essential
    evaporated expeller extra fairtrade farmed fatty fermented ferrous filtered firming flavored
    flavoured folic following food for fortified fragment freeze fresh freshness fried frozen full
    fully fumaric g gelling glazing golden grade granulated granule grated green half halves hard
    heavy high hot hulled humectant hydrogenated hydrolysed hydrolyzed in including instant invert
    iodised iodized italian kg kosher l lactic large lean less light liquid live long low malic
    mass mature max mcg medium mg microbial mild milled min minced minimum mixed ml modified mono
    more natural naturally non nonfat nutritional oleic on one other oz part partially pasteurised
    pasteurized pearl peeled percent phosphoric pickled piece pink pinto pitted plain plant plus
    powdered prepared preserve preserved pressed prevent processed proportion protect pure purified
    purple raising raw reconstituted red reduced refined rehydrated retain ripe rolled s salted sea
    seasoned seedless self semi shelled shredded skim skimmed skinless slice sliced small smoked
    soft soluble sour sparkling split spring steamed steel strong sulfur sulphur sun sweet sweetened
    tartaric than the thickening titanium to total tree two unbleached unrefined unsalted
    unsweetened variable varying vegan vegetarian virgin vital wild with sorbic`,
  prose: `about add address advice after again allergic allergy always am anything are atmosphere
    available avoid away bag bake bar barely barn batch be beat because been before below best better
    boil bottle bowl box brand bring but buy call can carbohydrate care carton cheat check children
    chill choking cholesterol classic co com come company condition consume consumption contact
    container cook cooking cool country creamy crunchy customer daily day delicious detail diet
    dietary direct do does dog drain drink easy eat eating effect email end energy england every
    excessive fact family farm favourite feel finest first fox freezing fridge front get go good
    great guarantee had happy has have he health healthy heat hello help her here his home hour how
    i if inc information intake into is it its just kcal keep kj know label laxative lid life like
    limited list little look love lovely ltd made make manufactured many me microwave minute moment
    most much my name need net new now number occur off once only open opened opening order our out
    oven over pack package packaged packaging packed packet people per perfect phone place plastic
    please portion pour premium price produce produced product protective quality quick range
    ready real receipt recipe recycle recycled recycling reference remove rich right road
    satisfied saturated saturates see serving shake she should simply since size smooth snack so
    some source special stir street sufferer suitable sunlight take taste tasty tel test text thank
    that their them then there these they this those time today top trademark trans tray treat
    typical uk until up us usa use used using value very visit warning was we website weight well
    were what when where which while who why will within world would www year you your floor`,
};
