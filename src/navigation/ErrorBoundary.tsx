import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../components/feedback/EmptyState';

function RenderFailure({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();

  return (
    <View className="flex-1 bg-background">
      <EmptyState
        illustration="warning"
        title={t('errorTitles.other')}
        message={t('failures.render')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

/** Offers to remount `children` after a render error, which would close a release build. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    if (this.state.hasError) {
      return <RenderFailure onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
