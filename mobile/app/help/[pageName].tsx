export { HelpPageSheet as default } from '@/features/help/HelpPageSheet';
