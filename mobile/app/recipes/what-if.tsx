export { WhatIfSheet as default } from '@/features/prices/WhatIfSheet';
