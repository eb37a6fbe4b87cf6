export { OutletForm as default } from '@/features/team/OutletForm';
