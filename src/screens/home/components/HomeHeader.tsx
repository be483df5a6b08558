import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {IconButton} from '../../../components/controls/IconButton';
import {SearchField} from '../../../components/controls/SearchField';
import {AppText} from '../../../components/primitives/AppText';
import {useTopInset} from '../../../hooks/layout/useTopInset';
import {countSheetFilters, setSearchText, useFiltersStore} from '../../../store/filtersStore';
import {Greeting} from './Greeting';

// The greeting's height at the largest font scale.
const MAX_GREETING_HEIGHT = 90;

interface HomeHeaderProps {
  /** Collapses the greeting, which leaves more room for results. */
  isCompact: boolean;
  onOpenFilters: () => void;
}

export function HomeHeader({isCompact, onOpenFilters}: HomeHeaderProps) {
  const {t} = useTranslation();
  const paddingTop = useTopInset();
  const {searchText, filters} = useFiltersStore();
  const filterCount = countSheetFilters(filters);
  const collapseStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isCompact ? 0 : MAX_GREETING_HEIGHT),
    opacity: withTiming(isCompact ? 0 : 1),
  }));

  return (
    <View className="rounded-b-sheet bg-surface px-gutter pb-4" style={{paddingTop}}>
      <Animated.View aria-hidden={isCompact} style={[styles.greeting, collapseStyle]}>
        <Greeting />
      </Animated.View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            isOnSurface
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('home.searchPlaceholder')}
          />
        </View>
        <IconButton
          isPrimary
          icon="filters"
          label={
            filterCount > 0
              ? t('home.filters.titleWithCount', {filterCount})
              : t('home.filters.title')
          }
          onPress={onOpenFilters}
        />
        {filterCount > 0 && (
          <View
            aria-hidden
            className="pointer-events-none absolute -end-1 -top-1 min-h-5 min-w-5 justify-center rounded-full bg-brand-fill px-1">
            <AppText variant="caption" weight="Bold" color="onFill" align="center">
              {filterCount}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({greeting: {overflow: 'hidden'}});
