import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatList, getLocalizedText} from '../../i18n/formatters';
import type {OwnershipResponse} from '../../services/generated/models';
import {COLORS_BY_SCHEME} from '../../theme/colors';
import {buildRadialGradient} from '../../theme/gradients';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {Card} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import {Logo} from '../primitives/Logo';
import {CreditMeter} from './CreditMeter';
import {formatOwnershipStatus} from './ownershipStatus';

function Benefit({value, label}: {value: string; label: string}) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="display">{value}</AppText>
      <AppText className="shrink">{label}</AppText>
    </View>
  );
}

interface OwnershipCardProps {
  ownership: OwnershipResponse;
  /** Shown beside the expiry. */
  action?: ReactNode;
}

/** A purchased package. It is dark in both themes, and has a glow only while it is active. */
export function OwnershipCard({ownership, action}: OwnershipCardProps) {
  const {t} = useTranslation();
  const {credits, creditsLeft} = ownership;
  const isExpired = ownership.status === 'expired';
  const name = getLocalizedText(ownership, 'name');

  return (
    <View role="group" aria-label={name}>
      <ThemeProvider scheme="dark">
        <Card className="gap-2.5 overflow-hidden p-4">
          {ownership.status === 'active' && <View style={[StyleSheet.absoluteFill, styles.glow]} />}
          <View className="flex-row items-start gap-3">
            <View className="flex-1">
              <AppText variant="subheading" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="caption">
                {formatList(ownership.categories.map(category => t(`categories.${category}`)))}
              </AppText>
            </View>
            <View>
              <Logo size={30} />
            </View>
          </View>
          {credits === null || creditsLeft === null ? (
            <Benefit
              value={t('packages.percent', {percent: ownership.discountPct})}
              label={t('packages.offBookings')}
            />
          ) : (
            <View className="gap-1">
              <Benefit
                value={String(creditsLeft)}
                label={t(isExpired ? 'packages.ofCreditsUnused' : 'packages.ofCreditsLeft', {
                  count: credits,
                })}
              />
              {!isExpired && <CreditMeter credits={credits} creditsLeft={creditsLeft} />}
            </View>
          )}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText variant="caption">{formatOwnershipStatus(ownership)}</AppText>
            {action}
          </View>
        </Card>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    backgroundImage: [
      buildRadialGradient('ellipse 65% 100% at 100% 0%', COLORS_BY_SCHEME.dark.accentFill, 0.75),
      buildRadialGradient('ellipse 65% 100% at 0% 100%', COLORS_BY_SCHEME.dark.brandFill, 0.28),
    ].join(', '),
  },
});
