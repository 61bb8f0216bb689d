import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { ListSkeleton } from '@presentation/base/widgets/skeleton';
import { strings } from '@presentation/i18n/strings';
import type { Segment } from './use-saved-recipes';

interface SavedEmptyStateProps {
  segment: Segment;
  query: string;
  matchCounts: Record<Segment, number>;
  onSegmentChange: (segment: Segment) => void;
}

export function SavedEmptyState({
  segment,
  query,
  matchCounts,
  onSegmentChange,
}: SavedEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const hasCompletedInitialSync = useHousehold((snapshot) => snapshot.hasCompletedInitialSync);
  if (!hasCompletedInitialSync) return <ListSkeleton />;

  if (query !== '') {
    const otherSegment = segment === 'own' ? 'favorites' : 'own';
    return (
      <EmptyState
        picture="magnifier"
        title={strings.saved.describeNoMatch(query)}
        message={strings.saved.noMatchHint}
      >
        {matchCounts[otherSegment] > 0 && (
          <Button
            label={strings.saved.describeOtherMatches(
              matchCounts[otherSegment],
              strings.saved.segments[otherSegment],
            )}
            variant="tonal"
            onPress={() => onSegmentChange(otherSegment)}
          />
        )}
      </EmptyState>
    );
  }
  if (segment === 'own') {
    return (
      <EmptyState
        picture="notebook"
        accents={['pie', 'herb']}
        title={strings.saved.noOwnTitle}
        message={strings.saved.noOwnHint}
      />
    );
  }
  return (
    <EmptyState
      picture="heart"
      accents={['taco', 'pancakes']}
      title={strings.saved.noFavoritesTitle}
      message={strings.saved.noFavoritesHint}
    >
      <Button
        label={strings.saved.browseMeals}
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Meals' })}
      />
    </EmptyState>
  );
}
