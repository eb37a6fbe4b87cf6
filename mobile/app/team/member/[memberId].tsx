export { MemberSheet as default } from '@/features/team/MemberSheet';
