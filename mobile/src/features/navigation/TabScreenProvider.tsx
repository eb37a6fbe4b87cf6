// Adds the header buttons, the help link and the sync capsule to every tab's screen.
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { useSyncStatus } from '@/state/syncStatus';
import { TabScreenContext } from '@/ui';

import { SwitchPersonButton } from '../account/lock/SwitchPersonButton';
import { SettingsButton } from '../account/SettingsButton';
import { AlertsButton } from '../alerts/AlertsButton';
import { HelpLink } from '../help/HelpLink';
import { SyncCapsule } from '../sync/SyncCapsule';
import { useIsCapsuleVisible } from '../sync/useIsCapsuleVisible';

export function TabScreenProvider({ children }: PropsWithChildren): ReactElement {
  const isCapsuleVisible = useIsCapsuleVisible(useSyncStatus());
  const slots = useMemo(
    () => ({
      actions: (
        <>
          <AlertsButton />
          <SwitchPersonButton />
          <SettingsButton />
        </>
      ),
      banner: isCapsuleVisible && <SyncCapsule />,
      helpLink: <HelpLink isCompact={isCapsuleVisible} />,
    }),
    [isCapsuleVisible]
  );
  return <TabScreenContext value={slots}>{children}</TabScreenContext>;
}
