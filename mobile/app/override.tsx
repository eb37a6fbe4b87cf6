export { OverrideSheet as default } from '@/features/override/OverrideSheet';
