import clsx from 'clsx';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
  Pagination,
} from 'react-native-reanimated-carousel';

import {CarouselPosition} from '../../../components/controls/CarouselPosition';
import {useMeasuredWidth} from '../../../hooks/layout/useMeasuredWidth';
import {getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivityListing} from '../../../services/generated/models';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';
import {MAX_FONT_SCALE} from '../../../theme/typography';
import {FeaturedCard} from './FeaturedCard';

const SLIDE_HEIGHT = 208;
// The part of a slide that grows with the font scale.
const SLIDE_TEXT_HEIGHT = 120;
const SNAP_MOMENTUM_SECONDS = 0.2;
const DOT_SHAPE = {width: 7, height: 7, borderRadius: 4};
const ACTIVE_DOT_SHAPE = {...DOT_SHAPE, width: 16};

/** Leaves vertical drags to the list that contains the carousel. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-15, 15]);
}

export function FeaturedCarousel({listings}: {listings: ActivityListing[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, onLayout} = useMeasuredWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = SLIDE_HEIGHT + SLIDE_TEXT_HEIGHT * (fontScale - 1);
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const activeActivity = listings[activeIndex]?.activity;
  const hasSeveralSlides = listings.length > 1;

  return (
    <View
      role="region"
      aria-label={t('home.featured')}
      onLayout={onLayout}
      className={clsx('-mx-gutter gap-2.5', hasSeveralSlides && '-mb-2')}>
      <View style={{height}}>
        {width > 0 && (
          <Carousel
            ref={carouselRef}
            data={listings}
            loop={false}
            overscrollEnabled={false}
            // The `page` mode undoes a drag that stops before the release, however long it is.
            snapMode="nearest"
            snapMomentum={SNAP_MOMENTUM_SECONDS}
            scrollEnabled={hasSeveralSlides}
            progress={progress}
            onSnapToItem={setActiveIndex}
            onConfigurePanGesture={configurePanGesture}
            style={{width, height}}
            renderItem={({item, relativeProgress}) => (
              <View className="flex-1 px-gutter">
                <FeaturedCard listing={item} slideOffset={relativeProgress} />
              </View>
            )}
          />
        )}
      </View>
      {hasSeveralSlides && (
        <CarouselPosition
          carouselRef={carouselRef}
          label={t('home.featured')}
          activeIndex={activeIndex}
          slideCount={listings.length}
          valueText={joinDetails([
            t('home.slidePosition', {position: activeIndex + 1, total: listings.length}),
            activeActivity && getLocalizedText(activeActivity, 'title'),
          ])}>
          <Pagination
            count={listings.length}
            progress={progress}
            containerStyle={styles.dots}
            dotStyle={{...DOT_SHAPE, backgroundColor: applyOpacity(colors.outline, 0.4)}}
            activeDotStyle={{...ACTIVE_DOT_SHAPE, backgroundColor: colors.action}}
          />
        </CarouselPosition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({dots: {alignSelf: 'center'}});
