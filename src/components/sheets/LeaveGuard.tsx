import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmSheet} from './ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  isDestructive?: boolean;
  onLeave?: () => void;
}

/** While `isActive` is set, asks before any navigation action removes the screen. */
export function LeaveGuard({isActive, onLeave, ...sheetProps}: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  function leaveScreen() {
    if (blockedAction) {
      onLeave?.();
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
    />
  );
}
