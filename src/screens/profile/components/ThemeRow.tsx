import {useTranslation} from 'react-i18next';

import {MenuRow} from '../../../components/layout/MenuRow';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {type ThemePreference, usePreferencesStore} from '../../../store/preferencesStore';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeRow() {
  const {t} = useTranslation();
  const selectedTheme = usePreferencesStore(state => state.theme);
  const sheet = useSheet();

  return (
    <>
      <MenuRow
        icon="moon"
        tone="accent"
        label={t('profile.theme.title')}
        value={t(`profile.theme.${selectedTheme}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('profile.theme.title')}
        options={THEMES.map(value => ({value, label: t(`profile.theme.${value}`)}))}
        value={selectedTheme}
        onChange={theme => usePreferencesStore.setState({theme})}
      />
    </>
  );
}
