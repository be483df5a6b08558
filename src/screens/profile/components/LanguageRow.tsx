import {useTranslation} from 'react-i18next';

import {MenuRow} from '../../../components/layout/MenuRow';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDeviceServices} from '../../../device/DeviceServicesContext';
import {getLanguage} from '../../../i18n';
import {selectLanguage} from '../../../i18n/languageSelection';
import {Language} from '../../../services/generated/models';

export function LanguageRow() {
  const {t} = useTranslation();
  const {locale} = useDeviceServices();
  const sheet = useSheet();

  return (
    <>
      <MenuRow
        icon="globe"
        tone="info"
        label={t('profile.language.title')}
        value={t(`languages.${getLanguage()}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('profile.language.title')}
        description={t('profile.language.restartNotice')}
        options={Object.values(Language).map(value => ({value, label: t(`languages.${value}`)}))}
        value={getLanguage()}
        onChange={language => selectLanguage(locale, language)}
      />
    </>
  );
}
