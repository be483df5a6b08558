import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppTextInput} from '../primitives/AppTextInput';
import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

const MAX_QUERY_LENGTH = 120;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  /** Set it inside a sheet or a header, whose own colour is `surface`. */
  isOnSurface?: boolean;
}

export function SearchField({value, onChangeText, placeholder, isOnSurface}: SearchFieldProps) {
  const {t} = useTranslation();

  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-full px-4',
        isOnSurface ? 'bg-background' : 'border border-border bg-surface',
      )}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('common.search')}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          hitSlop={12}
          onPress={() => onChangeText('')}>
          <Icon name="closeCircle" color="outline" isFilled />
        </Touchable>
      )}
    </View>
  );
}
