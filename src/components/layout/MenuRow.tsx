import clsx from 'clsx';
import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {IconTile} from '../primitives/IconTile';
import {Touchable} from '../primitives/Touchable';
import {Card, Divider} from './Card';

interface MenuRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value?: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function MenuRow({icon, tone, label, value, onPress, isDisabled}: MenuRowProps) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('flex-row items-center gap-3 py-3', isDisabled && 'opacity-40')}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="Medium" color={tone === 'danger' ? 'danger' : 'text'} className="shrink">
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="textSecondary" numberOfLines={1} className="shrink">
            {value}
          </AppText>
        )}
      </View>
      <Icon name="forward" size={16} color="outline" />
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function MenuCard({children}: {children: ReactNode}) {
  return (
    <Card className="px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
