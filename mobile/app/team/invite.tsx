export { InviteSheet as default } from '@/features/team/InviteSheet';
