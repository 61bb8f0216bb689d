import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RequestFailure } from '@core/request-failure';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { SPACE } from '@presentation/base/theme/tokens';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';

interface SearchFailureProps {
  failure: RequestFailure;
  /** Renders a banner instead of a full-height state, which leaves room for the previous results. */
  isCompact: boolean;
  onRetry: () => void;
}

export function SearchFailure({ failure, isCompact, onRetry }: SearchFailureProps): ReactElement {
  const isOnline = useIsOnline();
  const texts = strings.errors.requests[failure];
  const retryButton = (
    <Button
      label={strings.common.tryAgain}
      icon="refresh"
      variant="tonal"
      disabled={!isOnline}
      onPress={onRetry}
    />
  );

  if (isCompact) {
    return (
      <View style={styles.compact}>
        <Banner tone="danger" icon="alert-circle-outline" {...texts} />
        {retryButton}
      </View>
    );
  }
  return (
    <EmptyState picture={failure === 'timeout' ? 'hourglass' : 'cloud'} {...texts}>
      {retryButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ compact: { gap: SPACE.sm, marginTop: SPACE.md } });
