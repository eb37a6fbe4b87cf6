export { ShoppingListSheet as default } from '@/features/planning/ShoppingListSheet';
