export {
  addMissingIngredients,
  addShoppingLine,
  markPurchasedIngredients,
  shoppingLineSchema,
  type ShoppingListChanges,
} from './additions';
export { formatShoppingListText, sortShoppingItems } from './listing';
