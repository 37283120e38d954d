export const FREE_MONTHLY_AI_CALL_LIMIT = 10;
export const FREE_SAVED_RECIPE_LIMIT = 5;
export const FREE_PATTERN_WINDOW_DAYS = 30;

/** The id of the auto-renewing subscription in both stores. */
export const PREMIUM_PRODUCT_ID = 'platesift.premium';
