import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MenuCard} from '../../../components/layout/MenuRow';
import {AppText} from '../../../components/primitives/AppText';
import type {IconName} from '../../../components/primitives/icons';
import {IconTile} from '../../../components/primitives/IconTile';
import type {DeletionPreview} from '../../../services/generated/models';
import type {Tone} from '../../../theme/colors';

export interface EffectItem {
  id: string;
  title: string;
  detail: string;
  value?: string;
  warning?: string;
}

interface EffectCardProps {
  effect:
    Exclude<keyof DeletionPreview, 'refundFils' | 'refusal'> | 'personalData' | 'paymentRecords';
  icon: IconName;
  tone: Tone;
  items?: EffectItem[];
}

/** One effect of deleting the account, above the bookings or packages that it applies to. */
export function EffectCard({effect, icon, tone, items = []}: EffectCardProps) {
  const {t} = useTranslation();

  return (
    <MenuCard>
      <View className="flex-row gap-3 py-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {t(`account.deletion.${effect}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`account.deletion.${effect}.message`)}
          </AppText>
        </View>
      </View>
      {items.map(({id, title, detail, value, warning}) => (
        <View key={id} accessible className="py-3">
          <View className="flex-row gap-3">
            <AppText weight="Medium" numberOfLines={2} className="flex-1">
              {title}
            </AppText>
            {value !== undefined && (
              <AppText variant="label" color={tone}>
                {value}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          {warning !== undefined && (
            <AppText variant="caption" color="warning">
              {warning}
            </AppText>
          )}
        </View>
      ))}
    </MenuCard>
  );
}
