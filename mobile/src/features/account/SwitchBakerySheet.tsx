// Opens another of the person's bakeries, or adds one.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery } from '@/state/books';
import { useSession } from '@/state/session';
import { Sheet } from '@/ui';

import { BakeryChoice } from './BakeryChoice';

export function SwitchBakerySheet(): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();
  const memberships = useSession().activePerson?.memberships ?? [];
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet title={t('account.settings.switchBakery')} overline={bakery.name} isDirty={isDirty}>
      <BakeryChoice
        memberships={memberships.filter(({ bakeryId }) => bakeryId !== bakery.id)}
        onDirtyChange={setIsDirty}
      />
    </Sheet>
  );
}
