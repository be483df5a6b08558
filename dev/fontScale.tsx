/** Simulates the phone's text size setting, which react-native-web ignores. */
import type {ReactElement, ReactNode} from 'react';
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

/** NativeWind's JSX runtime gives each core element one shared `forwardRef` wrapper as its type. */
function scaleElementType(element: ReactElement) {
  const component = element.type as unknown as ForwardRefComponent;
  const {render} = component;
  component.render = (props, ref) => render(scaleTextProps(props), ref);
}

export function installFontScale(): void {
  if (fontScale === 1) {
    return;
  }
  scaleElementType(<Text />);
  scaleElementType(<TextInput />);

  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
}
