export { EditOutletSheet as default } from '@/features/team/EditOutletSheet';
