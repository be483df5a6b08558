import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {Card} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import type {IconName} from '../primitives/icons';
import {IconTile} from '../primitives/IconTile';
interface FormSectionProps {
  title: string;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

/** A card of related fields under their heading. */
export function FormSection({title, icon, tone, children}: FormSectionProps) {
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
