export { NameSheet as default } from '@/features/settings/NameSheet';
