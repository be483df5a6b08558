import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useKeyboardInset} from '../../hooks/layout/useBottomInset';
import {useStatusBarStyle} from '../../hooks/layout/useStatusBarStyle';
import {type Tone} from '../../theme/colors';
import {buildRadialGradient} from '../../theme/gradients';
import {useTheme} from '../../theme/ThemeProvider';
import {useIsCoveredBySheet} from '../sheets/openSheets';

/** Neither iOS nor an edge-to-edge Android window resizes for the keyboard. */
function AboveKeyboard({children}: {children: ReactNode}) {
  const keyboardInset = useKeyboardInset();
  // While a sheet is open, the keyboard belongs to the sheet.
  const paddingBottom = useIsCoveredBySheet() ? 0 : keyboardInset;

  return (
    <View className="flex-1" style={{paddingBottom}}>
      {children}
    </View>
  );
}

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
  useStatusBarStyle(hasLightStatusBar || scheme === 'dark' ? 'light' : 'dark');

  return (
    <View className="flex-1 bg-background">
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
      <AboveKeyboard>{children}</AboveKeyboard>
    </View>
  );
}
