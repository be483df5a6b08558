import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../layout/Card';
import {AppText} from '../primitives/AppText';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({title, caption, children}: ChartCardProps) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
