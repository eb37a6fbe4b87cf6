export { SettingsSheet as default } from '@/features/account/SettingsSheet';
