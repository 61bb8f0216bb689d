import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findClassicsExclusion, type MealQuery } from '@domain/recipe/meal-query';
import type { MealSummary } from '@domain/recipe/meal-summary';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { Button } from '@presentation/base/widgets/button';
import { Card } from '@presentation/base/widgets/card';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { MealCards } from './meal-cards';

interface ClassicsNoticeProps {
  query: MealQuery;
  onSearchAnyTime: () => void;
}

function ClassicsNotice({ query, onSearchAnyTime }: ClassicsNoticeProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const exclusion = findClassicsExclusion(query);

  return (
    <Card>
      <Text color="muted">
        {exclusion ? strings.meals.classicsExclusions[exclusion] : strings.meals.noClassics}
      </Text>
      {exclusion === 'time-limit' && (
        <Button
          label={strings.meals.searchAnyTime}
          variant="tonal"
          disabled={!isOnline}
          onPress={onSearchAnyTime}
        />
      )}
      {exclusion === 'appliances' && (
        <Button
          label={strings.meals.editProfile}
          variant="tonal"
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </Card>
  );
}

export function ClassicsSection({
  summaries,
  ...noticeProps
}: ClassicsNoticeProps & { summaries: readonly MealSummary[] }): ReactElement {
  const hasClassics = summaries.length > 0;
  return (
    <View role="region" aria-label={strings.meals.classics}>
      <SectionHeader title={strings.meals.classics} count={hasClassics ? summaries.length : undefined} />
      {hasClassics ? <MealCards summaries={summaries} /> : <ClassicsNotice {...noticeProps} />}
    </View>
  );
}
