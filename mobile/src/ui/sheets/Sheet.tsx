// The root of every sheet route. It asks before the user dismisses unsaved input.
import { useIsFocused } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/useIsWide';
import { useStableCallback } from '@/hooks/useStableCallback';

import { requestConfirmation, useConfirmStore } from '../feedback/confirmStore';
import { closeSheet } from './closeSheet';
import { ModalLayer } from './ModalLayer';
import { PickerVisibilityContext } from './PickerModal';
import { type SheetContent, SheetFrame } from './SheetFrame';
import { useHistoryGuard } from './useHistoryGuard';

interface SheetProps extends SheetContent {
  /** Guards the close button, backdrop, swipe, Escape and back. `closeSheet` never asks. */
  isDirty?: boolean;
  /** Called once the sheet's fields can take focus. It must be memoised. */
  onShow?: () => void;
}

export function Sheet({
  isDirty = false,
  onShow,
  footer,
  children,
  ...frameProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isConfirming = useConfirmStore((state) => state.request !== null);
  // A bottom sheet starts to slide in while its content renders. A dialog is sized by its content.
  const isWide = useIsWide();
  const isContentMounted = useDeferredValue(true, isWide);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  const requestClose = useStableCallback(async () => {
    const shouldClose = !isDirty || (await confirmDiscard());
    if (shouldClose) closeSheet();
    return shouldClose;
  });

  useHistoryGuard(isDirty && isFocused, requestClose);

  return (
    <ModalLayer
      label={frameProps.title}
      onShow={isContentMounted ? onShow : undefined}
      isActive={isFocused && !isPickerVisible && !isConfirming}
      onRequestClose={requestClose}
    >
      <PickerVisibilityContext value={setIsPickerVisible}>
        <SheetFrame
          {...frameProps}
          footer={isContentMounted && footer}
          onRequestClose={requestClose}
        >
          {isContentMounted && children}
        </SheetFrame>
      </PickerVisibilityContext>
    </ModalLayer>
  );
}
