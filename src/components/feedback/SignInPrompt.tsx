import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import type {IllustrationName} from './illustrations';

interface SignInPromptProps {
  illustration?: IllustrationName;
  /** Says what the screen offers after signing in. */
  message?: string;
}

/** Replaces personal content for a guest. Signing in returns to the same screen. */
export function SignInPrompt({illustration = 'ticket', message}: SignInPromptProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={illustration}
      title={t('signInPrompt.title')}
      message={message ?? t('signInPrompt.message')}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn', {channel: 'phone'}),
      }}
    />
  );
}
