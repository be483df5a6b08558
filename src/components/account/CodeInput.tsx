import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {CodeField, Cursor} from 'react-native-confirmation-code-field';

import {isRtl} from '../../i18n';
import {extractDigits} from '../../utils/text';
import {useInputBorderStyle} from '../forms/OutlinedInput';
import {AppText} from '../primitives/AppText';

export const CODE_LENGTH = 6;

interface CodeCellProps {
  digit: string;
  isFocused: boolean;
  isInvalid: boolean;
}

function CodeCell({digit, isFocused, isInvalid}: CodeCellProps) {
  const borderStyle = useInputBorderStyle(isFocused, isInvalid);

  return (
    <View
      aria-hidden
      style={borderStyle}
      className={clsx(
        'h-[60px] flex-1 items-center justify-center rounded-input bg-surface',
        isFocused ? 'border-2' : 'border',
      )}>
      <AppText
        variant="title"
        language="en"
        weight={digit ? 'Bold' : 'Regular'}
        color={digit ? 'text' : 'accent'}>
        {digit || (isFocused && <Cursor />)}
      </AppText>
    </View>
  );
}

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

export function CodeInput({code, onChange, isInvalid}: CodeInputProps) {
  const {t} = useTranslation();

  return (
    <CodeField
      aria-label={t('auth.code.label')}
      value={code}
      onChangeText={text => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
      cellCount={CODE_LENGTH}
      // A pasted code can hold spaces or the text around it.
      maxLength={undefined}
      autoFocus
      inputMode="numeric"
      textContentType="oneTimeCode"
      autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
      rootStyle={isRtl() ? styles.reversedRow : styles.row}
      renderCell={({index, symbol, isFocused}) => (
        <CodeCell key={index} digit={symbol} isFocused={isFocused} isInvalid={isInvalid} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: 8},
  // A code reads from left to right in Arabic too.
  reversedRow: {gap: 8, flexDirection: 'row-reverse'},
});
