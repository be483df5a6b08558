import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {openExternalUrl} from '../../../components/feedback/externalUrl';
import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useGetAppSettings} from '../../../services/generated/settings';
import {PERSISTED_QUERY_OPTIONS} from '../../../services/queryPersistence';
import {formatContact} from '../../../utils/contact';

/** About, and a row for each support contact and legal page that the server has set. */
export function HelpMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: settings} = useGetAppSettings({query: PERSISTED_QUERY_OPTIONS});
  const {supportPhone, supportEmail, termsUrl, privacyUrl} = settings ?? {};

  return (
    <>
      <SectionHeader title={t('profile.help.title')} />
      <MenuCard>
        {supportPhone && (
          <MenuRow
            icon="support"
            tone="success"
            label={t('profile.help.call')}
            value={formatContact('phone', supportPhone)}
            onPress={() => openExternalUrl(`tel:${supportPhone}`)}
          />
        )}
        {supportEmail && (
          <MenuRow
            icon="mail"
            tone="info"
            label={t('profile.help.write')}
            value={formatContact('email', supportEmail)}
            onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
          />
        )}
        {termsUrl && (
          <MenuRow
            icon="document"
            tone="warning"
            label={t('profile.help.terms')}
            onPress={() => openExternalUrl(termsUrl)}
          />
        )}
        {privacyUrl && (
          <MenuRow
            icon="shield"
            tone="brand"
            label={t('profile.help.privacy')}
            onPress={() => openExternalUrl(privacyUrl)}
          />
        )}
        <MenuRow
          icon="info"
          tone="accent"
          label={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </MenuCard>
    </>
  );
}
