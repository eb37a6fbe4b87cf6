export { EditRecipeSheet as default } from '@/features/recipes/editor/EditRecipeSheet';
