import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../../components/controls/Button';
import {RadioCard} from '../../../../components/controls/RadioCard';
import {Banner} from '../../../../components/feedback/Banner';
import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../../components/feedback/OfflineBanner';
import {showToast} from '../../../../components/feedback/toast';
import {CoachPicker} from '../../../../components/forms/CoachPicker';
import {Field} from '../../../../components/forms/Field';
import {AppText} from '../../../../components/primitives/AppText';
import {Sheet, type SheetControlProps} from '../../../../components/sheets/Sheet';
import {useAccount} from '../../../../hooks/auth/useAccount';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {type ManagedUser, Role} from '../../../../services/generated/models';
import {useUpdateUserRole} from '../../../../services/generated/roles';
import {UserRow} from './UserRow';

/** Edits the role and coach link of `user`. Its state starts from `user` when it mounts. */
export function RoleSheet({user, ...sheetProps}: SheetControlProps & {user: ManagedUser}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isOffline = useIsOffline();
  const {data: account} = useAccount();
  const [role, setRole] = useState(user.role);
  const [coachId, setCoachId] = useState(user.coachId);
  const {mutate, isPending, error} = useUpdateUserRole({
    mutation: {
      onSuccess() {
        showToast('success', t('staff.users.saved'));
        void queryClient.invalidateQueries();
      },
    },
  });
  const coachLabel = t('staff.users.coachProfile');
  const canLinkCoach = role !== 'participant';

  function saveRole() {
    mutate(
      {userId: user.id, data: {role, coachId: canLinkCoach ? coachId : null}},
      {onSuccess: sheetProps.onClose},
    );
  }

  return (
    <Sheet
      {...sheetProps}
      // CoachPicker can open the coach editor. The sheet returns afterwards with its choices.
      isOpen={sheetProps.isOpen && isScreenFocused}
      title={t('staff.users.changeRole')}
      footer={
        <>
          {isOffline ? (
            <OfflineBanner message={t('staff.offline')} />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button
            label={t('editor.save')}
            isBusy={isPending}
            isDisabled={isOffline}
            onPress={saveRole}
          />
        </>
      }>
      <UserRow user={user} />
      <View role="radiogroup" aria-label={t('staff.users.changeRole')} className="gap-2">
        {Object.values(Role).map(option => (
          <RadioCard
            key={option}
            isSelected={option === role}
            onPress={() => setRole(option)}
            className="px-4 py-3">
            <View className="flex-1">
              <AppText variant="label">{t(`staff.roles.${option}.name`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`staff.roles.${option}.description`)}
              </AppText>
            </View>
          </RadioCard>
        ))}
      </View>
      {canLinkCoach && (
        <Field
          label={coachLabel}
          hint={role === 'coach' ? t('staff.users.coachProfileHint') : undefined}>
          <CoachPicker
            label={coachLabel}
            noCoachLabel={t('staff.users.notLinked')}
            coachId={coachId}
            onChange={setCoachId}
          />
        </Field>
      )}
      {user.id === account?.id && role !== 'staff' && (
        <Banner tone="warning" icon="warning" message={t('staff.users.selfDemotion')} />
      )}
    </Sheet>
  );
}
