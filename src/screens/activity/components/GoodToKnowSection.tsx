import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';

const NOTES = [
  {name: 'refund', icon: 'shield', tone: 'success'},
  {name: 'checkIn', icon: 'scan', tone: 'accent'},
  {name: 'ticket', icon: 'ticket', tone: 'info'},
] as const;

export function GoodToKnowSection() {
  const {t} = useTranslation();

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('activity.goodToKnow.title')} />
      <Card className="gap-3 p-4">
        {NOTES.map(({name, icon, tone}) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} />
            <AppText className="flex-1">{t(`activity.goodToKnow.${name}`)}</AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}
