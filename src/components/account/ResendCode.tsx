import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type SentCode, useCodeRequest} from '../../hooks/auth/useCodeRequest';
import {useSecondsUntil} from '../../hooks/time/useSecondsUntil';
import {formatCountdown} from '../../utils/countdown';
import {Button} from '../controls/Button';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {IconLabel} from '../layout/IconLabel';

interface ResendCodeProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
}

/** Counts down to `sentCode.resendAt`, then offers to send a new code. */
export function ResendCode({sentCode, onResent}: ResendCodeProps) {
  const {t} = useTranslation();
  const codeRequest = useCodeRequest();
  const secondsLeft = useSecondsUntil(sentCode.resendAt);

  if (secondsLeft > 0) {
    return (
      <View className="min-h-11 items-center justify-center">
        <IconLabel
          icon="timer"
          label={t('auth.code.resendIn', {countdown: formatCountdown(secondsLeft)})}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        label={t('auth.code.resend')}
        variant="muted"
        size="small"
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(sentCode, {onSuccess: newCode => onResent(newCode)})}
        className="self-center"
      />
      <ErrorBanner error={codeRequest.error} />
    </>
  );
}
