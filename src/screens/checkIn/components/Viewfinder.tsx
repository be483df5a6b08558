import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AppText} from '../../../components/primitives/AppText';
import type {ScanOutcome} from '../../../services/generated/models';
import {useTheme} from '../../../theme/ThemeProvider';
import {getScanSignal} from '../scanSignals';

const CORNER_PATHS = [
  'M3 62V36A33 33 0 0 1 36 3H62',
  'M188 3H214A33 33 0 0 1 247 36V62',
  'M247 188V214A33 33 0 0 1 214 247H188',
  'M62 247H36A33 33 0 0 1 3 214V188',
];
const MIN_FRAME_HEIGHT = 110;

/** A frame in the colour of `outcome`. It shrinks, and then hides, to leave room for the result. */
export function Viewfinder({outcome, isChecking}: {outcome?: ScanOutcome; isChecking: boolean}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [hasRoom, setHasRoom] = useState(true);

  return (
    <View className="grow items-center justify-center gap-2">
      <View
        aria-hidden
        onLayout={event => setHasRoom(event.nativeEvent.layout.height >= MIN_FRAME_HEIGHT)}
        className="max-h-[280px] w-full grow items-center justify-center">
        {hasRoom && (
          <Svg viewBox="-15 -15 280 280" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Path
              d={CORNER_PATHS.join('')}
              fill="none"
              stroke={colors[outcome ? getScanSignal(outcome).color : 'white']}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </Svg>
        )}
        {isChecking && <ActivityIndicator size="large" color={colors.white} />}
      </View>
      {!outcome && (
        <View className="rounded-card bg-surface px-4 py-2">
          <AppText weight="Medium" align="center">
            {t(isChecking ? 'checkIn.scanner.checking' : 'checkIn.scanner.hint')}
          </AppText>
        </View>
      )}
    </View>
  );
}
