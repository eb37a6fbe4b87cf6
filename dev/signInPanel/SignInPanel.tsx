// The dev panel on the sign-in screen: the sample staff by role, then the code that was mailed.
import { ROLES, type Role } from '@loafbook/core/permissions';
import type { SignInOverlayProps } from '@loafbook/mobile/startApp';
import type { ReactElement } from 'react';

import { Card, Chip, Row, Text } from '@/ui';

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
    <Card surface="tealTint" padding="sm" groupLabel="Development sign-in">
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
  );
}
