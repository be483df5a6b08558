import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../controls/TextButton';
import {AppText} from '../primitives/AppText';

const COLLAPSED_LINE_COUNT = 3;
// Longer text never fits in COLLAPSED_LINE_COUNT lines on a phone.
const MAX_UNCOLLAPSED_LENGTH = 220;

/** A description that is cut to a few lines if it is long. It renders nothing if it is empty. */
export function ExpandableText({text}: {text: string}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;

  if (text === '') {
    return null;
  }
  return (
    <View className="gap-1">
      <AppText color="textSecondary" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <TextButton
          label={t('common.readMore')}
          onPress={() => setIsExpanded(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
