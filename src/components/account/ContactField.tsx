import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import type {ContactChannel} from '../../services/generated/models';
import {buildRequiredTextSchema} from '../../utils/validation/fields';
import {FormTextField} from '../forms/FormTextField';

const MAX_DESTINATION_LENGTH = 320;

/** The server parses the number or address, and its refusal becomes the field's error. */
export const contactSchema = z.object({
  destination: buildRequiredTextSchema(MAX_DESTINATION_LENGTH),
});

const INPUT_PROPS_BY_CHANNEL = {
  phone: {icon: 'phone', inputMode: 'tel', autoComplete: 'tel', placeholder: '5512 3456'},
  email: {icon: 'mail', inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com'},
} as const;

interface ContactFieldProps {
  channel: ContactChannel;
  control: Control<z.infer<typeof contactSchema>>;
  onSubmit: () => void;
}

export function ContactField({channel, control, onSubmit}: ContactFieldProps) {
  const {t} = useTranslation();

  return (
    <FormTextField
      control={control}
      name="destination"
      label={t(`auth.${channel}.label`)}
      hint={t(`auth.${channel}.hint`)}
      direction="ltr"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
      {...INPUT_PROPS_BY_CHANNEL[channel]}
    />
  );
}
