// Renders the pending confirmation as a dialog. Mounted once, in the root layout.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme';

import { Button } from '../buttons/Button';
import { WindowOverlay } from '../layout/WindowOverlay';
import { DialogPanel } from '../sheets/DialogPanel';
import { ModalLayer } from '../sheets/ModalLayer';
import { Text } from '../text/Text';
import { resolveConfirmation, useConfirmStore } from './confirmStore';

const cancelConfirmation = (): void => resolveConfirmation(false);

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <WindowOverlay isModal>
      <ModalLayer label={request.title} onRequestClose={cancelConfirmation}>
        <DialogPanel onBackdropPress={cancelConfirmation} style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="cardTitle">
              {request.title}
            </Text>
            {request.message ? <Text color="secondary">{request.message}</Text> : null}
            {/* Cancel comes first, so that it receives the initial keyboard focus. */}
            <Button
              variant="secondary"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={cancelConfirmation}
            />
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </ScrollView>
        </DialogPanel>
      </ModalLayer>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: layout.confirmMaxWidth },
  content: { gap: spacing.md, padding: layout.gutter },
});
