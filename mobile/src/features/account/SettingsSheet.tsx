// This device's preferences, the member's account, and sign-out.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useMember, usePermission } from '@/state/books';
import { setPreferences, usePreferences } from '@/state/preferences';
import { ListCard, ListRow, SectionHeading, Segments, Sheet, Toggle } from '@/ui';

import { DownloadDataRow } from '../settings/DownloadDataRow';
import { UpdateNotice } from '../settings/UpdateNotice';
import { joinDetails } from '../shared/names';
import { AccountSettings } from './AccountSettings';

const APPEARANCES = [
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
  { value: 'system', icon: 'smartphone' },
] as const;
const TOGGLE_NAMES = ['largeTouch', 'reducedMotion', 'haptics'] as const;

export function SettingsSheet(): ReactElement {
  const { t } = useTranslation();
  const canManageBakery = usePermission('manageBakery');
  const preferences = usePreferences();
  const member = useMember();
  const bakery = useBakery();

  return (
    <Sheet title={t('account.settings.title')} overline={bakery.name}>
      <UpdateNotice />
      <ListCard>
        <ListRow
          icon="user"
          title={member.name}
          subtitle={joinDetails(t(`account.roles.${member.role}`), member.email)}
          hasChevron
          onPress={() => router.navigate('/settings/name')}
        />
        {canManageBakery && (
          <ListRow
            icon="home"
            title={t('settings.bakery.title')}
            subtitle={t('settings.bakery.summary')}
            hasChevron
            onPress={() => router.navigate('/settings/bakery')}
          />
        )}
        {canManageBakery && <DownloadDataRow />}
      </ListCard>
      <SectionHeading>{t('account.settings.appearance')}</SectionHeading>
      <Segments
        label={t('account.settings.appearance')}
        options={APPEARANCES.map((option) => ({
          ...option,
          label: t(`account.settings.appearances.${option.value}`),
        }))}
        value={preferences.appearance}
        onChange={(appearance) => setPreferences({ appearance })}
      />
      <ListCard>
        {TOGGLE_NAMES.map((name) => (
          <Toggle
            key={name}
            label={t(`account.settings.${name}.label`)}
            hint={t(`account.settings.${name}.hint`)}
            value={preferences[name]}
            onChange={(value) => setPreferences({ [name]: value })}
          />
        ))}
      </ListCard>
      <SectionHeading>{t('account.settings.account')}</SectionHeading>
      <AccountSettings />
    </Sheet>
  );
}
