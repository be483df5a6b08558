import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {APPEARANCE_BY_ROLE} from '../../../../components/activity/roles';
import {ToggleRow} from '../../../../components/controls/ToggleRow';
import {Banner} from '../../../../components/feedback/Banner';
import {FieldRow} from '../../../../components/forms/FieldRow';
import {FormTextField} from '../../../../components/forms/FormTextField';
import {Card, Divider} from '../../../../components/layout/Card';
import {SectionHeader} from '../../../../components/layout/SectionHeader';
import {IconTile} from '../../../../components/primitives/IconTile';
import type {TournamentRole} from '../../../../utils/tournament';
import type {SessionForm} from '../sessionSchema';

interface RoleCardProps {
  form: SessionForm;
  kind: TournamentRole;
  /** The role's limits. */
  children?: ReactNode;
}

function RoleCard({form: {control}, kind, children}: RoleCardProps) {
  const {t} = useTranslation();
  const feeName = `tournament.${kind}.feeFils` as const;
  const {field} = useController({
    control,
    name: `tournament.${kind}.isOpen`,
    rules: {deps: [feeName]},
  });

  return (
    <Card className="gap-4 p-4">
      <ToggleRow
        label={t(`checkIn.roster.groups.${kind}`)}
        description={t(field.value ? 'staff.tournament.open' : 'staff.tournament.closed')}
        leading={<IconTile {...APPEARANCE_BY_ROLE[kind]} />}
        value={field.value === true}
        onChange={field.onChange}
      />
      <Divider />
      <FormTextField
        control={control}
        name={feeName}
        label={t(`staff.tournament.fees.${kind}`)}
        suffix={t('staff.session.currency')}
        inputMode="decimal"
      />
      {children}
    </Card>
  );
}

/** Each role's switch, fee and limits, and the capacity that players and supporters share. */
export function TournamentFields({
  form,
  hasSales = false,
}: {
  form: SessionForm;
  hasSales?: boolean;
}) {
  const {t} = useTranslation();
  const integerProps = {control: form.control, inputMode: 'numeric'} as const;

  return (
    <>
      <SectionHeader title={t('staff.tournament.section')} />
      {hasSales && <Banner tone="info" icon="info" message={t('staff.tournament.salesNotice')} />}
      <RoleCard form={form} kind="team">
        <FieldRow>
          <FormTextField
            {...integerProps}
            name="tournament.teamMin"
            deps={['tournament.teamMax']}
            label={t('staff.tournament.teamMin')}
            hint={t('staff.tournament.teamSizeHint')}
          />
          <FormTextField
            {...integerProps}
            name="tournament.teamMax"
            label={t('staff.tournament.teamMax')}
          />
        </FieldRow>
        <FormTextField
          {...integerProps}
          name="tournament.maxTeams"
          label={t('staff.tournament.maxTeams')}
        />
      </RoleCard>
      <RoleCard form={form} kind="player" />
      <RoleCard form={form} kind="supporter">
        <FormTextField
          {...integerProps}
          name="tournament.maxSupporters"
          label={t('staff.tournament.maxSupporters')}
          hint={t('staff.tournament.maxSupportersHint')}
        />
      </RoleCard>
      <Card className="p-4">
        <FormTextField
          {...integerProps}
          name="capacity"
          icon="people"
          label={t('staff.session.capacity')}
          hint={t('staff.tournament.capacityHint')}
        />
      </Card>
    </>
  );
}
