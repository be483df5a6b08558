/** Simulates the phone's text size setting, which react-native-web ignores. */
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

const FONT_SCALE_KEY = 'dev.fontScale';

export const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

export function reloadWithFontScale(scale: number): void {
  localStorage.setItem(FONT_SCALE_KEY, String(scale));
  location.reload();
}

/** Multiplies `fontSize` and `lineHeight`, the two styles that React Native scales. */
function scaleTextProps(props: TextProps): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [props.style, scaledStyle]};
}

function scaleForwardRef(forwardRef: unknown) {
  const component = forwardRef as ForwardRefComponent;
  const {render} = component;
  component.render = (props, ref) => render(scaleTextProps(props), ref);
}

export function installFontScale(): void {
  if (fontScale === 1) {
    return;
  }
  // NativeWind's JSX runtime gives each core element one shared `forwardRef` wrapper as its type.
  scaleForwardRef((<Text />).type);
  scaleForwardRef((<TextInput />).type);
  scaleForwardRef(BottomSheetTextInput.type);

  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
}
