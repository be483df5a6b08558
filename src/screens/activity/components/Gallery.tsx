import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {Carousel, type CarouselRef} from 'react-native-reanimated-carousel';

import {ActivityCover, type CoveredActivity} from '../../../components/activity/ActivityCover';
import {CarouselPosition} from '../../../components/controls/CarouselPosition';
import {Badge} from '../../../components/primitives/Badge';
import {useMeasuredWidth} from '../../../hooks/layout/useMeasuredWidth';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';
import {useGalleryHeight} from '../hooks/useGalleryHeight';

const PARALLAX_FACTOR = 0.5;

function GalleryImage({activity, index}: {activity: CoveredActivity; index: number}) {
  const {black} = useTheme().colors;
  const statusBarScrim = `linear-gradient(${applyOpacity(black, 0.4)}, ${applyOpacity(black, 0)})`;

  return (
    <ActivityCover activity={activity} imageIndex={index} resolution="full" className="flex-1">
      <View className="h-24" style={{backgroundImage: statusBarScrim}} />
    </ActivityCover>
  );
}

interface GalleryProps {
  activity: CoveredActivity;
  scrollOffset: SharedValue<number>;
}

export function Gallery({activity, scrollOffset}: GalleryProps) {
  const {t} = useTranslation();
  const {width, onLayout} = useMeasuredWidth();
  const height = useGalleryHeight();
  const carouselRef = useRef<CarouselRef>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(scrollOffset.get(), 0) * parallaxFactor}],
  }));
  const imageCount = activity.images.length;
  const positionText = t('activity.imagePosition', {position: visibleIndex + 1, imageCount});

  return (
    <Animated.View onLayout={onLayout} style={[{height}, parallaxStyle]}>
      {imageCount > 1 && width > 0 ? (
        <>
          <Carousel
            ref={carouselRef}
            data={activity.images}
            style={{width, height}}
            // A vertical drag scrolls the screen.
            onConfigurePanGesture={gesture => gesture.activeOffsetX([-10, 10])}
            onSnapToItem={setVisibleIndex}
            renderItem={({index}) => <GalleryImage activity={activity} index={index} />}
          />
          <View className="absolute bottom-10 end-gutter">
            <CarouselPosition
              carouselRef={carouselRef}
              label={t('activity.photos')}
              activeIndex={visibleIndex}
              slideCount={imageCount}
              valueText={positionText}>
              <Badge label={positionText} />
            </CarouselPosition>
          </View>
        </>
      ) : (
        <GalleryImage activity={activity} index={0} />
      )}
    </Animated.View>
  );
}
