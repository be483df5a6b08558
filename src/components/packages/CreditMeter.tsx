import clsx from 'clsx';
import {View} from 'react-native';

const MAX_SEGMENT_COUNT = 12;

/** One segment per credit, or a continuous bar above MAX_SEGMENT_COUNT credits. */
export function CreditMeter({credits, creditsLeft}: {credits: number; creditsLeft: number}) {
  if (credits > MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden className="h-2 flex-row rounded-full bg-outline">
        <View
          className="rounded-full bg-brand-fill"
          style={{width: `${(100 * creditsLeft) / credits}%`}}
        />
      </View>
    );
  }
  return (
    <View aria-hidden className="h-2 flex-row gap-1">
      {Array.from({length: credits}, (_, index) => (
        <View
          key={index}
          className={clsx(
            'flex-1 rounded-full',
            index < creditsLeft ? 'bg-brand-fill' : 'bg-outline',
          )}
        />
      ))}
    </View>
  );
}
