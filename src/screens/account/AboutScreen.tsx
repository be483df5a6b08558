import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import manifest from '../../../package.json';
import {TextButton} from '../../components/controls/TextButton';
import {openExternalUrl} from '../../components/feedback/externalUrl';
import {GradientCard} from '../../components/layout/GradientCard';
import {MenuCard} from '../../components/layout/MenuRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {AppText} from '../../components/primitives/AppText';
import {Logo} from '../../components/primitives/Logo';
import {isolateDirection} from '../../utils/text';
import {NOTICES} from './notices';

export function AboutScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('account.about.title')} />
      <ScreenScrollView>
        <GradientCard startTone="brand" endTone="accent" className="items-center gap-2 p-6">
          <Logo size={72} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText color="textSecondary" align="center">
            {t('auth.welcome.tagline')}
          </AppText>
          <AppText variant="label" color="accent" selectable>
            {t('account.about.version', {version: manifest.version})}
          </AppText>
        </GradientCard>
        <SectionHeader title={t('account.about.notices')} />
        <MenuCard>
          {NOTICES.map(({subject, credits, license, licenseUrl}) => (
            <View key={subject} className="gap-1 py-3">
              <AppText variant="subheading">{t(`account.about.subjects.${subject}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {credits.map(isolateDirection).join('\n')}
              </AppText>
              <TextButton
                label={isolateDirection(license)}
                onPress={() => openExternalUrl(licenseUrl)}
                className="self-start"
              />
            </View>
          ))}
        </MenuCard>
      </ScreenScrollView>
    </Screen>
  );
}
