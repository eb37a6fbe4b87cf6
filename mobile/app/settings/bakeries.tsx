export { SwitchBakerySheet as default } from '@/features/account/SwitchBakerySheet';
