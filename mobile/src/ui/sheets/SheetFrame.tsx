// The header, body and footer of a sheet: a bottom panel on phones, a centred dialog when wide.
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsWide } from '@/hooks/useIsWide';
import { borderWidths, layout, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { Body, BodyBottomInsetContext, type BodyProps } from '../layout/Body';
import { Header, type HeaderContent } from '../layout/Header';
import { Surface } from '../layout/Surface';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { BottomPanel } from './BottomPanel';
import { DialogPanel } from './DialogPanel';

export interface SheetContent extends HeaderContent, BodyProps {
  /** Fixed beneath the body and above the keyboard. */
  footer?: ReactNode;
  /** For a few short choices: a dialog as tall as its content, on phones too. */
  isCompact?: boolean;
}

interface SheetFrameProps extends SheetContent {
  onRequestClose: () => Promise<boolean> | void;
}

export const SheetFrame = memo(function SheetFrame({
  onRequestClose,
  footer,
  isCompact = false,
  isScrollable = true,
  children,
  ...headerContent
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDialog = useIsWide() || isCompact;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isDialog || isKeyboardVisible ? 0 : insets.bottom;

  const content = (
    <>
      <Header {...headerContent} titleVariant="sheetTitle">
        <IconButton shape="circle" icon="x" label={t('common.close')} onPress={onRequestClose} />
      </Header>
      <BodyBottomInsetContext value={footer ? 0 : bottomInset}>
        <Body isScrollable={isScrollable}>{children}</Body>
      </BodyBottomInsetContext>
      {footer ? (
        <Surface name="card" style={[styles.footer, { paddingBottom: spacing.lg + bottomInset }]}>
          {footer}
        </Surface>
      ) : null}
    </>
  );

  if (!isDialog) return <BottomPanel onRequestClose={onRequestClose}>{content}</BottomPanel>;
  return (
    <DialogPanel
      onBackdropPress={onRequestClose}
      style={selectStyles(styles, 'dialog', { fixedHeight: !isScrollable })}
    >
      {content}
    </DialogPanel>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: { paddingTop: spacing.sm },
  // A virtualised list has no intrinsic height.
  fixedHeight: { height: '90%' },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: layout.gutter,
    borderTopWidth: borderWidths.strong,
    borderColor: colors.outline,
  },
}));
