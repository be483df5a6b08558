import {zodResolver} from '@hookform/resolvers/zod';
import i18next from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import * as z from 'zod';

import {Button} from '../../../components/controls/Button';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Sheet, type SheetControlProps} from '../../../components/sheets/Sheet';
import {normalizeTicketCode} from '../../../utils/ticketCode';

const TICKET_CODE_LENGTH = 8;
const LATIN_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

const codeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeTicketCode)
    .length(TICKET_CODE_LENGTH, {error: () => i18next.t('checkIn.code.wrongLength')}),
});

interface CodeEntrySheetProps extends SheetControlProps {
  isBusy: boolean;
  onSubmit: (code: string) => void;
}

export function CodeEntrySheet({isBusy, onSubmit, ...sheetProps}: CodeEntrySheetProps) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(codeSchema), defaultValues: {code: ''}});
  const submitCode = form.handleSubmit(({code}) => {
    if (!isBusy) {
      Keyboard.dismiss();
      sheetProps.onClose();
      form.reset();
      onSubmit(code);
    }
  });

  return (
    <Sheet {...sheetProps} title={t('checkIn.code.open')}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('checkIn.code.label')}
        hint={t('checkIn.code.hint')}
        icon="ticket"
        direction="ltr"
        keyboardType={LATIN_KEYBOARD_TYPE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
      <Button label={t('checkIn.submit')} isBusy={isBusy} onPress={submitCode} />
    </Sheet>
  );
}
