import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {EditorLoader} from '../../../components/forms/EditorLoader';
import type {RootStackScreenProps} from '../../../navigation/types';
import {createPackage, updatePackage, useGetStaffPackage} from '../../../services/generated/staff';
import {PackageEditor} from './components/PackageEditor';
import {getPackageValues, NEW_PACKAGE_VALUES} from './packageForm';

function ExistingPackageEditor({packageId, onSaved}: {packageId: string; onSaved: () => void}) {
  const {t} = useTranslation();
  const query = useGetStaffPackage(packageId);
  const title = t('catalogEditor.package.editTitle');

  return (
    <EditorLoader
      title={title}
      query={query}
      renderEditor={(item, reload) => (
        <PackageEditor
          title={title}
          defaultValues={getPackageValues(item)}
          saveValues={input => updatePackage(packageId, {...input, version: item.version})}
          onSaved={onSaved}
          onReload={reload}
        />
      )}
    />
  );
}

export function PackageEditorScreen({navigation, route}: RootStackScreenProps<'PackageEditor'>) {
  const {t} = useTranslation();
  const packageId = route.params?.packageId;

  function closeEditor() {
    showToast('success', t('catalogEditor.package.saved'));
    navigation.goBack();
  }

  if (packageId) {
    return <ExistingPackageEditor key={packageId} packageId={packageId} onSaved={closeEditor} />;
  }
  return (
    <PackageEditor
      title={t('staff.catalog.packages.new')}
      defaultValues={NEW_PACKAGE_VALUES}
      saveValues={createPackage}
      onSaved={closeEditor}
    />
  );
}
