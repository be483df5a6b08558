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
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {LeaveGuard} from '../sheets/LeaveGuard';
import {useSheet} from '../sheets/useSheet';
import {FormScrollView} from './FormScrollView';

/** A question that the user answers before values for which `isRequired` is true are saved. */
interface SaveConfirmation<Output> {
  isRequired: (values: Output) => boolean;
  title: string;
  message: string;
  confirmLabel: string;
  details?: ReactNode;
}

interface EditorScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  headerAction?: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  confirmation?: SaveConfirmation<Output>;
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
  'title' | 'headerAction' | 'submitLabel' | 'confirmation' | 'saveValues' | 'onSaved' | 'onReload'
> {
  defaultValues: Values;
}

/** A form that saves one record. It keeps its input after a failure and guards unsaved changes. */
export function EditorScreen<Values extends FieldValues, Output, Result>({
  title,
  headerAction,
  form,
  submitLabel,
  confirmation,
  saveValues,
  onSaved,
  onReload,
  formFieldByRequestField = {},
  children,
}: EditorScreenProps<Values, Output, Result>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const confirmationSheet = useSheet();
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

  function sendValues(values: Output) {
    confirmationSheet.close();
    mutate(values, result => {
      void queryClient.invalidateQueries();
      setSaved({result});
    });
  }

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    if (confirmation?.isRequired(values)) {
      confirmationSheet.open();
    } else {
      sendValues(values);
    }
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
      {confirmation && (
        <ConfirmSheet
          {...confirmationSheet.props}
          title={confirmation.title}
          message={confirmation.message}
          confirmLabel={confirmation.confirmLabel}
          dismissLabel={t('editor.discard.dismiss')}
          onConfirm={form.handleSubmit(sendValues)}
          isBusy={isPending}>
          {confirmation.details}
        </ConfirmSheet>
      )}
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
