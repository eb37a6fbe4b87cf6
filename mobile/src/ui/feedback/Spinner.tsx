// An activity indicator in the text colour of the enclosing surface.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTextColors } from '../theme/themeContext';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const textColors = useTextColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={textColors.primary} />;
}
