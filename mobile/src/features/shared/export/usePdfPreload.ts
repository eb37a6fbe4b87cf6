import { useEffect } from 'react';

import { preloadPdfRenderer } from '@/device/pdf/pdfRenderer';
import { usePermission } from '@/state/books';
import { useIsOnline } from '@/state/syncStatus';

/** Prepares offline export for the roles that have PDFs. The others never pay for the download. */
export function usePdfPreload(): void {
  const canManageStock = usePermission('manageStock');
  const canSell = usePermission('sell');
  const canExport = canManageStock || canSell;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (canExport && isOnline) preloadPdfRenderer();
  }, [canExport, isOnline]);
}
