import {vars} from 'nativewind';
import {createContext, type ReactNode, use} from 'react';
import {View} from 'react-native';

import {COLORS_BY_SCHEME, type ColorScheme, type ThemeColors} from './colors';

const VARIABLES_BY_SCHEME = {
  light: vars(COLORS_BY_SCHEME.light),
  dark: vars(COLORS_BY_SCHEME.dark),
};

const SchemeContext = createContext<ColorScheme>('light');

/** Applies `scheme` to the colour classes and `useTheme` below it. Providers can be nested. */
export function ThemeProvider({scheme, children}: {scheme: ColorScheme; children: ReactNode}) {
  return (
    <SchemeContext value={scheme}>
      <View className="shrink grow" style={VARIABLES_BY_SCHEME[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useTheme(): {scheme: ColorScheme; colors: ThemeColors} {
  const scheme = use(SchemeContext);
  return {scheme, colors: COLORS_BY_SCHEME[scheme]};
}
