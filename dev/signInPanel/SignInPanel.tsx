// The dev panel on the sign-in screen: the sample staff by role, then the code that was mailed.
import { ROLES, type Role } from '@loafbook/core/permissions';
import type { SignInOverlayProps } from '@loafbook/mobile/startApp';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { Card, Chip, Row, Surface, Text } from '@/ui';

import { getStaffEmail } from '../sample/staff';
import { CaughtCodeButton } from './CaughtCodeButton';

function formatRole(role: Role): string {
  return role.charAt(0).toUpperCase() + role.slice(1);
}

export function SignInPanel({
  email,
  onRequestCode,
  onSubmitCode,
}: SignInOverlayProps): ReactElement {
  return (
    <Surface name="page">
      <SafeAreaView edges={['bottom']} style={styles.dock}>
        <Card surface="tealTint" padding="sm" groupLabel="Development sign-in" style={styles.card}>
          <Text variant="overline" color="secondary" align="center">
            Development · {email ? 'caught mail' : 'sample staff'}
          </Text>
          {email ? (
            <CaughtCodeButton key={email} email={email} onSubmitCode={onSubmitCode} />
          ) : (
            <Row wrap gap="xxs" justify="center">
              {ROLES.map((role) => (
                <Chip
                  key={role}
                  label={formatRole(role)}
                  onPress={() => onRequestCode(getStaffEmail(role))}
                />
              ))}
            </Row>
          )}
        </Card>
      </SafeAreaView>
    </Surface>
  );
}

// The panel takes its own space beneath the screen, so it never covers the form.
const styles = StyleSheet.create({
  dock: { alignItems: 'center', padding: spacing.xs },
  card: { maxWidth: '100%' },
});
