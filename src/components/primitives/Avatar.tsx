import {Image, StyleSheet, View} from 'react-native';

import {getApiUrl} from '../../services/apiClient';
import type {ImageResponse} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  size: number;
  photo?: ImageResponse | null;
  tone?: Tone;
}

/** A person's photo over the initial of their name, which shows until the photo loads. */
export function Avatar({name, size, photo, tone = 'brand'}: AvatarProps) {
  const {colors} = useTheme();
  const [initial = ''] = name;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{width: size, height: size, backgroundColor: colors[`${tone}Tint`]}}>
      <AppText variant={size >= 56 ? 'title' : 'label'} color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
      {photo && <Image source={{uri: getApiUrl(photo.cardUrl)}} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
