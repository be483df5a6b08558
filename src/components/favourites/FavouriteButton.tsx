import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {useSignInRequirement} from '../../hooks/auth/useSignInRequirement';
import {useFavourite} from '../../hooks/favourites/useFavourite';
import type {FavouriteTargetType} from '../../services/generated/models';
import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

interface FavouriteButtonProps {
  targetType: FavouriteTargetType;
  targetId: string;
  /** Read by a screen reader. */
  targetName: string;
  /** Positions the button over a card, as its sibling. */
  className?: string;
}

export function FavouriteButton({
  targetType,
  targetId,
  targetName,
  className,
}: FavouriteButtonProps) {
  const {t} = useTranslation();
  const runSignedIn = useSignInRequirement();
  const {isFavourite, setIsFavourite} = useFavourite(targetType, targetId);
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  function toggleFavourite() {
    scale.set(withSequence(withTiming(1.35, {duration: 110}), withSpring(1)));
    setIsFavourite(!isFavourite);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={t('favourites.toggle', {name: targetName})}
      onPress={() => runSignedIn(toggleFavourite)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border border-border bg-surface',
        className,
      )}>
      <Animated.View style={popStyle}>
        <Icon name="heart" color={isFavourite ? 'dangerFill' : 'text'} isFilled={isFavourite} />
      </Animated.View>
    </Touchable>
  );
}
