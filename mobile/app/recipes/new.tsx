export { NewRecipeSheet as default } from '@/features/recipes/editor/NewRecipeSheet';
