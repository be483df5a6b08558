import {Children, isValidElement, type ReactNode, useState} from 'react';
import {Text, type TextProps} from 'react-native';

import {useAnnouncement} from '../../hooks/accessibility/useAnnouncement';

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map(child => (isValidElement<TextProps>(child) ? extractText(child.props.children) : child))
    .join('');
}

/** A Text whose changes VoiceOver reads. With the role `alert`, it reads the first text too. */
export function LiveText(textProps: TextProps) {
  const text = extractText(textProps.children);
  const [silentText, setSilentText] = useState(textProps.role === 'alert' ? null : text);
  if (silentText !== null && text !== silentText) {
    setSilentText(null);
  }
  useAnnouncement(silentText === null ? text : undefined);

  return <Text aria-live="polite" {...textProps} />;
}
