import {Image, StyleSheet, View} from 'react-native';

import basketball from '../../../assets/covers/basketball.jpg';
import coffeeGathering from '../../../assets/covers/coffee-gathering.jpg';
import desertCamp from '../../../assets/covers/desert-camp.jpg';
import dhowTrip from '../../../assets/covers/dhow-trip.jpg';
import football from '../../../assets/covers/football.jpg';
import padel from '../../../assets/covers/padel.jpg';
import pottery from '../../../assets/covers/pottery.jpg';
import volleyball from '../../../assets/covers/volleyball.jpg';
import yoga from '../../../assets/covers/yoga.jpg';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';

const COVER_ROWS = [
  [basketball, desertCamp, volleyball],
  [pottery, padel, dhowTrip],
  [football, coffeeGathering, yoga],
];

/** A tilted grid of covers that fades into the background. */
export function CoverCollage() {
  const {background} = useTheme().colors;
  const fadeStops = [
    applyOpacity(background, 0.55),
    `${applyOpacity(background, 0)} 24%`,
    `${applyOpacity(background, 0)} 55%`,
    `${background} 97%`,
  ];

  return (
    <View aria-hidden className="min-h-56 grow items-center justify-center overflow-hidden">
      <View className="absolute gap-3" style={styles.grid}>
        {COVER_ROWS.map((covers, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-3">
            {covers.map((cover, columnIndex) => (
              <Image key={columnIndex} source={cover} style={styles.cover} />
            ))}
          </View>
        ))}
      </View>
      <View
        className="absolute inset-0"
        style={{backgroundImage: `linear-gradient(${fadeStops.join(', ')})`}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {transform: [{translateY: -48}, {rotate: '-9deg'}]},
  cover: {width: 196, height: 168, borderRadius: 24},
});
