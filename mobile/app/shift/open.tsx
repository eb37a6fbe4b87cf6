export { OpenShiftSheet as default } from '@/features/cash/OpenShiftSheet';
