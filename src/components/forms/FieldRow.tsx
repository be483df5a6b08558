import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
const MIN_FIELD_WIDTH = 128;

/** Fields side by side. They stack if the screen is too narrow for the size of their text. */
export function FieldRow({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, field => (
        <View className="grow" style={{flexBasis: MIN_FIELD_WIDTH * fontScale}}>
          {field}
        </View>
      ))}
    </View>
  );
}
