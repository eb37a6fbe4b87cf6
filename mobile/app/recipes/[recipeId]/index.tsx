export { RecipeSheet as default } from '@/features/recipes/RecipeSheet';
