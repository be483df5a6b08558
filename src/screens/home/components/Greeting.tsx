import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {IconButton} from '../../../components/controls/IconButton';
import {AppText} from '../../../components/primitives/AppText';
import {Logo} from '../../../components/primitives/Logo';
import {useAccount} from '../../../hooks/auth/useAccount';
import {useMeasuredWidth} from '../../../hooks/layout/useMeasuredWidth';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import {getKuwaitParts, MINUTE_MS} from '../../../utils/kuwaitTime';
import {InboxButton} from './InboxButton';

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 17) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

// A compound name such as "عبد الله" is one first name.
const FIRST_NAME = /^(?:(?:عبد|أبو|ابو|أم|abdul|abu)\s+)?\S+/i;

// In a narrower row, the logo and the buttons would truncate the title.
const MIN_WIDTH_FOR_LOGO = 310;

export function Greeting() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, onLayout} = useMeasuredWidth();
  const {fontScale} = useWindowDimensions();
  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_LOGO * fontScale;
  const {data: user} = useAccount();
  const {hour} = getKuwaitParts(useCurrentTime(MINUTE_MS));
  const greeting = t(`home.greeting.${getDayPeriod(hour)}`);
  const firstName = user?.name.match(FIRST_NAME)?.[0];

  return (
    <View onLayout={onLayout} className="flex-row items-center gap-2.5 pb-3">
      {!isNarrow && <Logo size={44} />}
      <View className="flex-1">
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {firstName ? t('home.greeting.withName', {greeting, firstName}) : greeting}
        </AppText>
        <AppText role="heading" variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
          {t('home.title')}
        </AppText>
      </View>
      <IconButton
        icon="heart"
        label={t('favourites.title')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <InboxButton />
    </View>
  );
}
