// Takes the reason for an override and then, unless the author is a Manager, a Manager's PIN.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import { canApprove, listApprovers } from '@loafbook/core/records/override';
import type { Member } from '@loafbook/core/team/tables';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextField } from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';
import { useBooks, useMember } from '@/state/books';
import { useIsOnline } from '@/state/syncStatus';
import { Button, FormSelectField, FormTextField, Notice, Sheet } from '@/ui';

import { ApproverPinPad } from './ApproverPinPad';
import { getDefaultReason } from './defaultReason';
import { canApproveOffline } from './obtainApproval';
import { grantRequest, type OverrideRequest } from './overrideRequest';
import { OverrideSummary } from './OverrideSummary';

const formSchema = z.object({
  reason: createTextField(LIMITS.noteLength),
  approverId: z.string().min(1, { error: () => i18next.t('override.chooseApprover') }),
});

function getDefaultApproverId(author: Member, [first, second]: Member[]): string {
  if (canApprove(author)) return author.id;
  return first && !second ? first.id : '';
}

export function OverrideForm({ request }: { request: OverrideRequest }): ReactElement {
  const { t } = useTranslation();
  const author = useMember();
  const isOnline = useIsOnline();
  const allApprovers = useBooks(listApprovers);
  const availableApprovers = isOnline ? allApprovers : allApprovers.filter(canApproveOffline);
  const needsApproval = !canApprove(author);
  const isBlocked = needsApproval && availableApprovers.length === 0;

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      reason: getDefaultReason(request) ?? '',
      approverId: getDefaultApproverId(author, availableApprovers),
    },
  });
  const approverId = useWatch({ control: form.control, name: 'approverId' });
  const approver = allApprovers.find(({ id }) => id === approverId);
  const [submittedReason, setSubmittedReason] = useState<string>();
  const isEnteringPin = submittedReason !== undefined && approver !== undefined;

  const submitForm = form.handleSubmit(({ reason }) => {
    if (needsApproval) setSubmittedReason(reason);
    else grantRequest(request, { override: reason });
  });

  return (
    <Sheet
      title={t(needsApproval ? 'override.askTitle' : 'override.title')}
      isDirty={form.formState.isDirty}
      footer={
        isEnteringPin ? (
          <Button
            label={t('override.back')}
            variant="secondary"
            size="small"
            onPress={() => setSubmittedReason(undefined)}
          />
        ) : (
          <Button
            label={t(needsApproval ? 'override.continue' : 'override.allow')}
            isDisabled={isBlocked}
            onPress={submitForm}
          />
        )
      }
    >
      <OverrideSummary refusals={request.refusals} reason={submittedReason} />
      {isEnteringPin && (
        <ApproverPinPad
          approver={approver}
          record={{ ...request.record, override: submittedReason }}
          onApproved={(approval) => grantRequest(request, { override: submittedReason, approval })}
        />
      )}
      {!isEnteringPin && isBlocked && (
        <Notice
          status="warning"
          title={t('override.offline.title')}
          message={t('override.offline.message')}
        />
      )}
      {!isEnteringPin && !isBlocked && (
        <>
          <FormTextField
            form={form}
            name="reason"
            label={t('override.reason')}
            hint={t('override.reasonHint')}
            autoFocus={form.getValues('reason') === ''}
            onSubmitEditing={submitForm}
          />
          {needsApproval && (
            <FormSelectField
              form={form}
              name="approverId"
              icon="user"
              label={t('override.approver')}
              hint={isOnline ? undefined : t('override.offline.hint')}
              options={availableApprovers.map(({ id, name, role }) => ({
                value: id,
                label: name,
                description: t(`account.roles.${role}`),
              }))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
