export { UnlinkedReturnSheet as default } from '@/features/returns/UnlinkedReturnSheet';
