// Opens the help page of the current tab.
import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';
import { createThemedStyles, FlatPressable, Icon, Text } from '@/ui';

import { findModulePageName } from './modulePages';

export function HelpLink({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageName = findModulePageName(useRoute().name);
  if (!pageName) return null;
  return (
    <FlatPressable
      isSingleTap
      aria-label={t('help.link')}
      onPress={() => router.push(`/help/${pageName}`)}
      style={styles.target}
    >
      {!isCompact && (
        <Text variant="captionBold" color="secondary">
          {t('help.title')}
        </Text>
      )}
      <Icon name="help-circle" color="secondary" />
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  // The touch target extends into the gutter, which leaves the sync capsule more width.
  target: {
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    marginRight: -spacing.md,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
}));
