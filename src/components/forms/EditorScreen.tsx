import {useQueryClient} from '@tanstack/react-query';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {
  type FieldPath,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {
  type IdempotencyHeaders,
  useIdempotentMutation,
} from '../../hooks/connectivity/useIdempotentMutation';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {getRefusalMessage} from '../../i18n/errorMessages';
import type {Refusal} from '../../services/generated/models';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {ActionBar} from '../layout/ActionBar';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {LeaveGuard} from '../sheets/LeaveGuard';
import {FormScrollView} from './FormScrollView';

interface EditorScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  headerAction?: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  saveValues: (values: Output, headers: IdempotencyHeaders) => Promise<Result>;
  /** Leaves the screen, which no longer asks about unsaved changes. */
  onSaved: (result: Result) => void;
  /** Replaces the form's values with the stored ones, after somebody else changed the record. */
  onReload?: () => void;
  /** The form's name for each request field that it names differently. */
  formFieldByRequestField?: Record<string, FieldPath<Values>>;
  children: ReactNode;
}

/** The props of a component that creates a form and renders it in an EditorScreen. */
export interface EditorProps<Values extends FieldValues, Output, Result> extends Pick<
  EditorScreenProps<Values, Output, Result>,
  'title' | 'submitLabel' | 'saveValues' | 'onSaved' | 'onReload'
> {
  defaultValues: Values;
}

/** A form that saves one record. It keeps its input after a failure and guards unsaved changes. */
export function EditorScreen<Values extends FieldValues, Output, Result>({
  title,
  headerAction,
  form,
  submitLabel,
  saveValues,
  onSaved,
  onReload,
  formFieldByRequestField = {},
  children,
}: EditorScreenProps<Values, Output, Result>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const {isDirty} = useFormState({control: form.control});
  const [saved, setSaved] = useState<{result: Result}>();
  const {mutate, isPending, error} = useIdempotentMutation({
    mutationFn: saveValues,
    onRefusal(refusal) {
      const fieldName = findRefusedField(refusal);
      if (fieldName) {
        form.setError(fieldName, {message: getRefusalMessage(refusal)}, {shouldFocus: true});
      }
    },
  });

  function findRefusedField({fields}: Refusal) {
    return fields
      .map(name => formFieldByRequestField[name] ?? (name as FieldPath<Values>))
      .find(name => form.getValues(name) !== undefined);
  }

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    mutate(values, result => {
      void queryClient.invalidateQueries();
      setSaved({result});
    });
  });

  // An effect, so that LeaveGuard is inactive before `onSaved` navigates.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) {
      reportSaved(saved.result);
    }
  }, [saved]);

  function renderFailure() {
    const refusal = error?.refusal;
    if (isOffline) {
      return <OfflineBanner message={t('editor.offline')} />;
    }
    if (refusal?.code === 'edit_conflict' && onReload) {
      return (
        <Banner
          tone="danger"
          icon="warning"
          message={getRefusalMessage(refusal)}
          action={{label: t('editor.reload'), onPress: onReload}}
        />
      );
    }
    return refusal && findRefusedField(refusal) ? null : <ErrorBanner error={error} />;
  }

  return (
    <Screen>
      <ScreenHeader title={title} action={headerAction} />
      {/* A change made during the request would be lost when the screen closes. */}
      <View collapsable={false} pointerEvents={isPending ? 'none' : 'auto'} className="flex-1">
        <FormProvider {...form}>
          <FormScrollView>{children}</FormScrollView>
        </FormProvider>
      </View>
      <ActionBar>
        {renderFailure()}
        <Button
          label={submitLabel ?? t('editor.save')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={submitForm}
        />
      </ActionBar>
      <LeaveGuard
        isActive={isDirty && !saved}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        dismissLabel={t('editor.discard.dismiss')}
        isDestructive
      />
    </Screen>
  );
}
