// One member: their role and outlet, whether they are active, and recent changes to these.
import type { Member } from '@loafbook/core/team/tables';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/state/books';
import { useIsOnline } from '@/state/syncStatus';
import { closeSheet, ListCard, Notice, Sheet, showToast } from '@/ui';

import { pickChangedFields } from '../shared/pickChangedFields';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { AccessFields } from './AccessFields';
import { ActivationButton } from './ActivationButton';
import { MemberChanges } from './MemberChanges';
import { MemberRow } from './MemberRow';
import { useAccessForm } from './useAccessForm';
import { useSyncTimes } from './useSyncTimes';

export function MemberForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useMember().id === member.id;
  const isOnline = useIsOnline();
  const syncTimes = useSyncTimes();
  const { submitFormRecord, errorMessage } = useRecordSubmission('member.update');
  const [original] = useState(member);
  const form = useAccessForm(original);
  const { isDirty, isSubmitting } = form.formState;

  const saveAccess = form.handleSubmit(async (access) => {
    const result = await submitFormRecord({
      memberId: member.id,
      ...pickChangedFields(original, access),
    });
    if (!result.ok) return;
    showToast(t('team.member.saved', { name: member.name }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('team.member.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('team.member.save')}
          errorMessage={errorMessage}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={saveAccess}
        />
      }
    >
      <ListCard>
        <MemberRow member={member} subtitle={member.email} syncTimes={syncTimes} />
      </ListCard>
      {!isOnline && !isSelf && <Notice status="warning" message={t('team.member.offline')} />}
      <AccessFields form={form} isOwnAccess={isSelf} />
      {!isSelf && <ActivationButton key={String(member.active)} member={member} />}
      <MemberChanges memberId={member.id} />
    </Sheet>
  );
}
