import {AccessibilityInfo, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {useTopInset} from '../../hooks/layout/useTopInset';
import {shadows} from '../../theme/shadows';
import {AppText} from '../primitives/AppText';
import {IconTile} from '../primitives/IconTile';

const ICON_BY_TONE = {success: 'checkCircle', warning: 'timer', danger: 'warning'} as const;
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

type ToastTone = keyof typeof ICON_BY_TONE;

/** Lets presses through, because it covers the header's buttons. */
function ToastCard({tone, message}: {tone: ToastTone; message?: string}) {
  return (
    <View
      style={shadows.floating}
      className="pointer-events-none mx-gutter flex-row items-center gap-2.5 rounded-card bg-action py-2 pe-5 ps-2">
      <IconTile icon={ICON_BY_TONE[tone]} tone={tone} size={32} />
      <AppText weight="Medium" color="onAction" className="shrink">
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
  const topOffset = useTopInset();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;

  return <Toast config={toastConfig} topOffset={topOffset} animationConfig={animationConfig} />;
}

export function showToast(tone: ToastTone, message: string) {
  Toast.show({type: tone, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}
