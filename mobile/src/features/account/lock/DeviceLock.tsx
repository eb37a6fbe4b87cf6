// Wraps the whole app. While locked the app stays mounted, so half-typed input survives.
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/state/session';
import { ConfirmHost, selectStyles, ToastHost, TypingListenerContext, WindowCover } from '@/ui';

import { LockScreen } from './LockScreen';
import { useAutoLock } from './useAutoLock';

export function DeviceLock({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { isLocked, people, status } = useSession();
  const canLock = status === 'needsPin' || people.some(({ hasPin }) => hasPin);
  const recordActivity = useAutoLock(canLock && !isLocked);

  return (
    <View style={styles.fill} onTouchStart={recordActivity}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={selectStyles(styles, 'fill', { hidden: isLocked })}
      >
        <TypingListenerContext value={recordActivity}>{children}</TypingListenerContext>
      </View>
      {isLocked ? (
        <WindowCover label={t('lock.locked')}>
          <LockScreen />
        </WindowCover>
      ) : (
        <>
          <ConfirmHost />
          <ToastHost />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
