import type {TextStyle} from 'react-native';

import type {Language} from '../services/generated/models';

export type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

const FONT_FAMILY_BY_LANGUAGE = {en: 'Poppins', ar: 'Vazirmatn'};

// Each language has [fontSize, lineHeight].
const TYPE_SCALE = {
  display: {weight: 'Bold', en: [30, 38], ar: [30, 46]},
  title: {weight: 'Bold', en: [24, 32], ar: [24, 38]},
  heading: {weight: 'SemiBold', en: [18, 26], ar: [18, 28]},
  subheading: {weight: 'SemiBold', en: [16, 23], ar: [16, 26]},
  body: {weight: 'Regular', en: [14, 21], ar: [15, 24]},
  label: {weight: 'SemiBold', en: [14, 21], ar: [15, 24]},
  caption: {weight: 'Medium', en: [12, 18], ar: [13, 20]},
  axis: {weight: 'Medium', en: [12, 18], ar: [11, 18]},
  footnote: {weight: 'Regular', en: [9, 13], ar: [10, 15]},
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 1.6;
/** For text that must stay on one line of a fixed width, such as a tab's label. */
export const MAX_BAR_FONT_SCALE = 1.1;
// A long word in a larger size is wider than a small phone.
const MAX_SCALED_FONT_SIZE = 36;

export function getMaxFontScale(variant: TextVariant): number {
  const [fontSize] = TYPE_SCALE[variant].en;
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize);
}

/** Each weight is a font file of its own, so `fontWeight` is never set. */
export function getFontFamily(language: Language, weight: FontWeight): string {
  return `${FONT_FAMILY_BY_LANGUAGE[language]}-${weight}`;
}

export function getTextStyle(
  language: Language,
  variant: TextVariant,
  weight: FontWeight = TYPE_SCALE[variant].weight,
): TextStyle {
  const [fontSize, lineHeight] = TYPE_SCALE[variant][language];
  return {
    fontFamily: getFontFamily(language, weight),
    fontSize,
    lineHeight,
    includeFontPadding: false,
    writingDirection: language === 'ar' ? 'rtl' : 'ltr',
  };
}
