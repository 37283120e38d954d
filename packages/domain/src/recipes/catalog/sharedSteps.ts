export const RICE_SAFETY_STEP =
  'Chill leftover rice within the hour, eat it within a day, and reheat it only once, until steaming.';

export const BOIL_RICE_STEP =
  '[Rinse the {rice} and boil it in a separate pan for {rice.time} while you carry on. Drain and cover.]';

export const PARALLEL_BOIL_RICE_STEP =
  '[Meanwhile, rinse the {rice} and boil for {rice.time}, until tender. Drain and cover.]';

export const COOL_RICE_STEP =
  'Rinse the {rice} and boil for {rice.time}, until just tender. Drain, cool under the cold tap and drain very well.';

export const BOIL_PASTA_STEP =
  'Boil the {gluten-free-pasta} in fresh water for 9 minutes, or as the packet says. Save some of the water, then drain in a clean colander.';

export const SOAK_NOODLES_STEP =
  'Cover the {rice-noodles} with boiling water for 5 minutes, or as the packet says. Rinse in cold water and drain.';

export const BOIL_POTATOES_STEP =
  '[Cut the {potato} into even pieces and boil for 15 minutes while you carry on. Drain and keep warm.]';

export const BOIL_SIDE_STEP =
  '[{side.preparation} Boil for {side.time}, until just tender. Drain and serve alongside.]';
