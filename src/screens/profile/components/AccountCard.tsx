import {View} from 'react-native';

import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {useAccount} from '../../../hooks/auth/useAccount';
import {formatPhone} from '../../../utils/phone';
import {isolateDirection} from '../../../utils/text';

export function AccountCard() {
  const {data: account, error, refetch} = useAccount();

  if (!account) {
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={1} />;
  }
  const contact = account.phone ? formatPhone(account.phone) : account.email;

  return (
    <GradientCard startTone="accent" endTone="brand" className="flex-row items-center gap-4 p-4">
      <Avatar name={account.name} size={64} tone="brand" />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {account.name}
        </AppText>
        <AppText color="textSecondary" numberOfLines={1}>
          {isolateDirection(contact ?? '')}
        </AppText>
      </View>
    </GradientCard>
  );
}
