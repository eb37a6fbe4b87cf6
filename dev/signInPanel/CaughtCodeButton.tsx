// Shows the code that the mail catcher received for `email`, and submits it when pressed.
import type { ReactElement } from 'react';

import { Button } from '@/ui';

import { useCaughtCode } from './useCaughtCode';

interface CaughtCodeButtonProps {
  email: string;
  onSubmitCode: (code: string) => void;
}

export function CaughtCodeButton({ email, onSubmitCode }: CaughtCodeButtonProps): ReactElement {
  const code = useCaughtCode(email);
  return (
    <Button
      variant="dark"
      icon="mail"
      label={code ? `Use code ${code}` : 'Waiting for mail'}
      isLoading={!code}
      onPress={() => code && onSubmitCode(code)}
    />
  );
}
