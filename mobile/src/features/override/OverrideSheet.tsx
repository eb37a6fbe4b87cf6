// The route of the pending override. Leaving it by any means cancels the request.
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';

import { OverrideForm } from './OverrideForm';
import { cancelRequest, getPendingRequest } from './overrideRequest';

export function OverrideSheet(): ReactElement {
  const { t } = useTranslation();
  const [request] = useState(getPendingRequest);

  useEffect(() => {
    if (!request) return undefined;
    return () => cancelRequest(request);
  }, [request]);

  if (request) return <OverrideForm request={request} />;
  return <UnavailableSheet title={t('override.title')} message={t('override.missing')} />;
}
