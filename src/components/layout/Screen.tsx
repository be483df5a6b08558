import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';

import {type Tone} from '../../theme/colors';
import {buildRadialGradient} from '../../theme/gradients';
import {useTheme} from '../../theme/ThemeProvider';

interface ScreenProps {
  children: ReactNode;
  /** The colour of the glow in the top left corner, or `none` for a flat background. */
  glow?: Tone | 'none';
  /** Set it while a picture is behind the status bar. */
  hasLightStatusBar?: boolean;
}

/** The root of every screen. It keeps content above the keyboard; a header adds the top inset. */
export function Screen({children, glow = 'info', hasLightStatusBar = false}: ScreenProps) {
  const {scheme, colors} = useTheme();
  const isFocused = useIsFocused();
  const barStyle = hasLightStatusBar || scheme === 'dark' ? 'light-content' : 'dark-content';

  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle={barStyle} />}
      {glow !== 'none' && (
        <View
          className="absolute h-72 w-full"
          style={{
            backgroundImage: [
              buildRadialGradient('ellipse 75% 100% at 0% 0%', colors[`${glow}Fill`], 0.24),
              buildRadialGradient('ellipse 75% 100% at 100% 0%', colors.accentFill, 0.24),
            ].join(', '),
          }}
        />
      )}
      {/* An edge-to-edge Android window does not resize for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
