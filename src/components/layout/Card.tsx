import clsx from 'clsx';
import {View, type ViewProps} from 'react-native';

import {Touchable, type TouchableProps} from '../primitives/Touchable';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface';

/** `className` sets the padding: `p-4`, or `p-2` around an inset picture. */
export function Card({className, ...viewProps}: ViewProps) {
  return <View className={clsx(CARD_CLASS_NAME, className)} {...viewProps} />;
}

export function TouchableCard({className, ...touchableProps}: TouchableProps) {
  return <Touchable className={clsx(CARD_CLASS_NAME, className)} {...touchableProps} />;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
