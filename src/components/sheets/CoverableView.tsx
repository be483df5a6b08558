import {Platform, View, type ViewProps} from 'react-native';

import {useIsCoveredBySheet} from './openSheets';

interface CoverableViewProps extends ViewProps {
  /** The sheet that contains the view, if any. */
  sheetId?: string;
}

/** A view that TalkBack skips while a sheet covers it. Android has no modal views. */
export function CoverableView({sheetId, ...viewProps}: CoverableViewProps) {
  const isHidden = useIsCoveredBySheet(sheetId) && Platform.OS === 'android';

  return (
    <View
      collapsable={false}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
      {...viewProps}
    />
  );
}
