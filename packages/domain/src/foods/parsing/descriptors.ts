// Words that cannot add gluten to a food. Any other word outside the catalog and the grammar is
// unrecognized and prevents a low risk. That is intended for words of doubt ("not", "maybe"),
// cuisines ("Chinese") and vague foods ("leftovers"). Plurals do not match: "thins" are biscuits.

const COOKING_METHODS = `
  baked barbecued blanched blended boiled braised brewed broiled caramelised caramelized charred
  chargrilled chilled cooked cooled cured defrosted fermented frozen griddled grilled heated iced
  melted microwave microwaved pickled poached prepared reheated roasted salted saute sauteed
  scrambled seared simmered slow smoked softened steamed stewed sweetened thawed toasted warmed
  whipped wilted frying cooking greasing dusting drizzling roasting boiling oven pan rare done
  fried soaked unenriched`;

const CUTS = `
  beaten boneless chopped chunks chunky coarse coarsely cored crumbled crushed cube cubed cubes cut
  deseeded deveined diced drained fine finely flaked florets freshly grated ground halved halves
  hulled juiced julienned kernels leaf leaves lightly mashed minced packed peeled pitted pureed
  quartered rinsed roughly segments shaved shelled shredded sifted skin skinless skinned sliced
  smashed spears squeezed strained thick thickly thin thinly torn trimmed washed whisked zest zested
  breast breasts thigh thighs leg legs loin shoulder joint bulb block thumb sized level cracked
  divided lengthways lengthwise loins loosely patted separated slit slivered`;

const QUALITIES = `
  aged baby black blue bottled brown canned classic clear cold cool dark decaffeinated diet fat firm
  fizzy fresh full golden green hard high homemade home hot individual instant lean leftover light
  lite low mature medium mild mixed natural nonfat organic pink plain pure purple red reduced
  ripe runny seedless simple single skinny smooth soft sour sparkling spicy still strong sweet tinned
  unsalted unsmoked unsweetened virgin warm weak white whole wild yellow floury waxy assorted
  carbonated caffeine calcium calorie enriched fortified sodium vitamin vitamins size optional
  df granulated liquid lowfat packaged prepackaged skim skimmed unroasted creamy
  crunchy flaky flat meatless quality sharp vegan vegetarian`;

const OPINIONS = `
  amazing comforting decadent delicious delightful easy favorite favourite flavorful flavourful
  fluffy good great healthy hearty juicy lovely nice nutritious perfect perfectly quick refreshing
  rich satisfying savory savoury succulent tangy tasty tender wholesome yummy zesty deliciously`;

const VERBS = `
  am are ate be been bought consisted consisting consumed drank drinking drizzled eat eaten eating
  enjoy enjoyed enjoying featured featuring finished garnish garnished got grabbed had has have
  having included indulged is made munched opted ordered relished savored savoured serve served
  shared sipped sipping snacked sprinkled start started taste topped tossed was washed were
  began complemented munching savoring savouring treated`;

const FUNCTION_WORDS = `
  about again all also approx approximately around both each her his i it its ive just
  lots lot me more my myself of off only our plenty quite really that their them this too up
  very we which while x actually basically er erm ok okay so uh um yeah`;

const TIMES_AND_LOCATIONS = `
  afternoon bed bedtime day early evening late later lunchtime mid midday morning night noon time
  today todays tonight yesterday break cafe cafeteria canteen desk office pub restaurant school work
  dad dads friend friends mom moms mum mums bus car gym hour train workout`;

function splitWords(lists: string[]): string[] {
  return lists.flatMap((words) => words.trim().split(/\s+/));
}

/** Returns the words that describe a food. */
export function getDescriptorWords(): string[] {
  return splitWords([COOKING_METHODS, CUTS, QUALITIES, OPINIONS]);
}

/** Returns the words of the sentence around a food. */
export function getStopWords(): string[] {
  return splitWords([VERBS, FUNCTION_WORDS, TIMES_AND_LOCATIONS]);
}
