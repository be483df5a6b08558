import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../layout/Card';
import {SectionHeader} from '../layout/SectionHeader';

/** A heading above a card of related fields. */
export function FormSection({title, children}: {title: string; children: ReactNode}) {
  return (
    <View className="gap-3 pt-1">
      <SectionHeader title={title} />
      <Card className="gap-4 p-4">{children}</Card>
    </View>
  );
}
