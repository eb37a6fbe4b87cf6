// Takes a Manager's PIN and exchanges it for their approval of one record.
import type { Approval, ApprovedContent } from '@loafbook/core/records/approval';
import { PIN_LENGTH } from '@loafbook/core/team/pin';
import type { Member } from '@loafbook/core/team/tables';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, PinPad, useHaptics } from '@/ui';

import { type ApprovalFailure, obtainApproval } from './obtainApproval';

interface ApproverPinPadProps {
  approver: Member;
  record: ApprovedContent;
  onApproved: (approval: Approval) => void;
}

export function ApproverPinPad({
  approver,
  record,
  onApproved,
}: ApproverPinPadProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [failure, setFailure] = useState<ApprovalFailure | null>(null);

  async function submitPin(pin: string): Promise<void> {
    const result = await obtainApproval(approver, pin, record);
    if (result.ok) return onApproved(result.approval);
    playHaptic('error');
    setFailure(result);
  }

  if (failure && !failure.canRetry) {
    const title = t('override.cannotApprove', { name: approver.name });
    return <Notice status="error" title={title} message={failure.message} />;
  }
  return (
    <PinPad
      label={t('override.enterPin', { name: approver.name })}
      length={PIN_LENGTH}
      error={failure?.message}
      onSubmit={submitPin}
    />
  );
}
