import clsx from 'clsx';
import {View} from 'react-native';

import {getRefusalMessage} from '../../i18n/errorMessages';
import type {Audience, Refusal} from '../../services/generated/models';
import {Banner} from '../feedback/Banner';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import {APPEARANCE_BY_AUDIENCE} from './AudienceBadge';

/** Says why the user cannot book an activity for `audience`. */
export function RefusalBanner({refusal, audience}: {refusal: Refusal; audience: Audience}) {
  const message = getRefusalMessage(refusal);

  if (refusal.code !== 'audience_mismatch' || audience === 'all') {
    return <Banner tone="danger" icon="warning" message={message} />;
  }
  const {icon, className} = APPEARANCE_BY_AUDIENCE[audience];

  return (
    <View
      className={clsx('min-h-11 flex-row items-center gap-2 rounded-input px-3.5 py-2', className)}>
      <Icon name={icon} color="white" />
      <AppText role="alert" variant="label" color="white" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
