import type { ReviewStatus } from '@loafbook/core/review/entries';

import type { IconName, Status } from '@/ui';

/** The badge and notice style of each status in Review. */
export const ENTRY_STATUS_STYLES: Record<ReviewStatus, { status: Status; icon?: IconName }> = {
  refused: { status: 'error' },
  held: { status: 'warning', icon: 'pause-circle' },
  overridden: { status: 'warning', icon: 'key' },
  flagged: { status: 'warning', icon: 'flag' },
  accepted: { status: 'success' },
  checked: { status: 'success' },
  dismissed: { status: 'neutral', icon: 'x' },
};
