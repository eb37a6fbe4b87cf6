// A sheet's submit button, beneath the reason that its last attempt failed.
import type { ComponentProps, ReactElement } from 'react';

import { Button, Notice } from '@/ui';

interface SubmitFooterProps extends ComponentProps<typeof Button> {
  errorMessage: string | null;
}

export function SubmitFooter({ errorMessage, ...buttonProps }: SubmitFooterProps): ReactElement {
  return (
    <>
      {errorMessage ? <Notice status="error" message={errorMessage} /> : null}
      <Button {...buttonProps} />
    </>
  );
}
