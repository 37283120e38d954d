export {
  addMissingIngredients,
  addShoppingLine,
  shoppingLineSchema,
  type ShoppingListChanges,
} from './additions';
export { formatShoppingListText, sortShoppingItems } from './listing';
