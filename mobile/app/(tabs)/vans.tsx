export { HubScreen as default } from '@/features/distribution/hub/HubScreen';
