import {AccessibilityInfo, View} from 'react-native';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {useTopInset} from '../../hooks/layout/useTopInset';
import {shadows} from '../../theme/shadows';
import {AppText} from '../primitives/AppText';
import {IconTile} from '../primitives/IconTile';

const ICON_BY_TONE = {success: 'checkCircle', warning: 'timer', danger: 'warning'} as const;

type ToastTone = keyof typeof ICON_BY_TONE;

function ToastCard({tone, message}: {tone: ToastTone; message?: string}) {
  return (
    <View
      style={shadows.floating}
      className="mx-gutter flex-row items-center gap-3 rounded-card border border-border bg-surface-raised py-2.5 pe-5 ps-2.5">
      <IconTile icon={ICON_BY_TONE[tone]} tone={tone} />
      <AppText weight="Medium" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({text1, isVisible}) => isVisible && <ToastCard tone="success" message={text1} />,
  warning: ({text1, isVisible}) => isVisible && <ToastCard tone="warning" message={text1} />,
  danger: ({text1, isVisible}) => isVisible && <ToastCard tone="danger" message={text1} />,
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useTopInset()} />;
}

export function showToast(tone: ToastTone, message: string) {
  Toast.show({type: tone, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}
