import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '../../services/apiError';
import {Button} from '../controls/Button';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {AppText} from '../primitives/AppText';
import {Sheet, type SheetControlProps} from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  /** Says what will happen, with any amount. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: ApiError | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={dismissLabel ?? t('common.notNow')}
            variant="outline"
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
