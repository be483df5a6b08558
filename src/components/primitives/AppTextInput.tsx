import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {createContext, type Ref, use} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import {getLanguage, isRtl} from '../../i18n';
import {useTheme} from '../../theme/ThemeProvider';
import {getFontFamily, MAX_FONT_SCALE} from '../../theme/typography';

/** A sheet moves above the keyboard only for its own kind of input. */
export const IsInSheetContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  /** The direction of the typed text, if it is not the app's: `ltr` for a phone number. */
  direction?: 'ltr' | 'rtl';
}

/** A borderless input in the app's font that fills its row. */
export function AppTextInput({
  direction = isRtl() ? 'rtl' : 'ltr',
  style,
  ...inputProps
}: AppTextInputProps) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const fontFamily = getFontFamily(direction === 'rtl' ? 'ar' : getLanguage(), 'Regular');

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentFill}
      // iOS takes the caret's colour from the selection. Android would draw it opaque.
      selectionColor={Platform.OS === 'ios' ? colors.accentFill : undefined}
      // A number pad on iOS gets a button for its missing return key, by default in English.
      inputAccessoryViewButtonLabel={inputProps.enterKeyHint && t('common.done')}
      style={[styles.input, styles[direction], {fontFamily, color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, fontSize: 15, outlineWidth: 0},
  // Unlike Text, TextInput does not mirror `left` and `right` in a right-to-left layout.
  ltr: {textAlign: 'left', writingDirection: 'ltr'},
  rtl: {textAlign: 'right', writingDirection: 'rtl'},
});
