import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {Platform, Pressable, StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {AppText} from '../components/primitives/AppText';
import {Icon} from '../components/primitives/Icon';
import type {IconName} from '../components/primitives/icons';
import {useSafeBottomInset} from '../hooks/layout/useBottomInset';
import {shadows} from '../theme/shadows';
import {useTheme} from '../theme/ThemeProvider';
import {MAX_BAR_FONT_SCALE} from '../theme/typography';

const TIMING = {duration: 300};
const SELECTED_FLEX_GROW = 3;
// iOS has no tab role. VoiceOver reads "Tab, 2 of 5" for the children of a `tabbar`.
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({label, icon, isSelected, onPress}: TabButtonProps) {
  const {colors} = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isSelected ? SELECTED_FLEX_GROW : 1, TIMING),
    backgroundColor: withTiming(isSelected ? colors.action : colors.surface, TIMING),
  }));

  return (
    <Animated.View style={[styles.tab, animatedStyle]}>
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        hitSlop={4}
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5 overflow-hidden px-1 active:opacity-70">
        <Icon name={icon} size={24} color={isSelected ? 'onAction' : 'outline'} isFilled />
        {isSelected && (
          <AppText
            variant="label"
            color="onAction"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="shrink">
            {label}
          </AppText>
        )}
      </Pressable>
    </Animated.View>
  );
}

interface FloatingTabBarProps extends BottomTabBarProps {
  iconByRoute: Record<string, IconName>;
}

export function FloatingTabBar({state, descriptors, navigation, iconByRoute}: FloatingTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const paddingBottom = useSafeBottomInset();

  function selectTab({key, name}: {key: string; name: string}) {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      style={[styles.container, {paddingBottom}]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      <View
        {...TAB_LIST_ROLE}
        collapsable={false}
        style={shadows.floating}
        className="h-[66px] flex-row rounded-full border border-border bg-surface p-[7px]">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={descriptors[route.key]?.options.title ?? route.name}
            icon={iconByRoute[route.name] ?? 'home'}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  tab: {flexBasis: 0, borderRadius: 25},
});
