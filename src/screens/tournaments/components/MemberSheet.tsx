import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Sheet, type SheetControlProps} from '../../../components/sheets/Sheet';
import {getErrorMessage} from '../../../i18n/errorMessages';
import type {ApiError} from '../../../services/apiError';
import type {MemberInput, TeamMember} from '../../../services/generated/models';
import {formatPhone} from '../../../utils/phone';
import {memberSchema} from '../registrationSchema';

interface MemberSheetProps extends SheetControlProps {
  /** The member to change, or undefined to add one. */
  member: Pick<TeamMember, 'name' | 'phone'> | undefined;
  /** Shown under the phone number. */
  hint: string;
  isBusy?: boolean;
  error?: ApiError | null;
  onSubmit: (member: MemberInput) => void;
}

export function MemberSheet({
  member,
  hint,
  isBusy,
  error,
  onSubmit,
  isOpen,
  onClose,
}: MemberSheetProps) {
  const {t} = useTranslation();
  const name = member?.name ?? '';
  const phone = formatPhone(member?.phone ?? '');
  const {control, handleSubmit, reset, setError, setFocus} = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: {name, phone},
  });
  const isPhoneError = error?.refusal?.fields.includes('phone');

  useEffect(() => {
    if (isOpen) {
      reset({name, phone});
    }
  }, [isOpen, name, phone, reset]);
  useEffect(() => {
    if (isPhoneError) {
      setError('phone', {message: getErrorMessage(error)});
    }
  }, [error, isPhoneError, setError]);

  const submitMember = handleSubmit(values => {
    // A closing sheet still receives presses, and the keyboard's Done key is never disabled.
    if (isOpen && !isBusy) {
      Keyboard.dismiss();
      onSubmit(values);
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(member ? 'tournaments.members.changeTitle' : 'tournaments.members.add')}
      footer={
        <>
          {!isPhoneError && <ErrorBanner error={error} />}
          <Button
            label={t(member ? 'editor.save' : 'tournaments.members.addToTeam')}
            isBusy={isBusy}
            onPress={submitMember}
          />
        </>
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('tournaments.members.name')}
        icon="user"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('tournaments.members.phone')}
        hint={hint}
        icon="phone"
        inputMode="tel"
        autoComplete="off"
        direction="ltr"
        placeholder="5512 3456"
        enterKeyHint="done"
        onSubmitEditing={() => submitMember()}
      />
    </Sheet>
  );
}
