import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {getRegistrationDraft, setRegistrationDraft} from '../../../store/registrationDraftStore';
import type {RegistrationValues, TournamentRole} from '../../../utils/tournament';
import {buildRegistrationSchema} from '../registrationSchema';

const EMPTY_VALUES: RegistrationValues = {teamName: '', members: [], positionNote: ''};

/** Returns a form that starts from the draft of `sessionId` and saves each change to it. */
export function useRegistrationForm(
  sessionId: string,
  role: TournamentRole,
  teamMin: number,
): UseFormReturn<RegistrationValues> {
  const form = useForm<RegistrationValues>({
    resolver: zodResolver(buildRegistrationSchema(role, teamMin)),
    defaultValues: getRegistrationDraft(sessionId) ?? EMPTY_VALUES,
  });
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => setRegistrationDraft(sessionId, values),
      }),
    [sessionId, subscribe],
  );

  return form;
}
