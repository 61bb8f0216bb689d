import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@presentation/base/hooks/use-session';
import { Banner } from '@presentation/base/widgets/banner';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

/** Leads back to a review that a restart interrupted, or that was undone. */
export function UnfinishedReviewBanner(): ReactElement | null {
  const navigation = useNavigation();
  const rowCount = useStore(useSession().review.draft, (draft) => draft?.rows.length ?? 0);
  if (rowCount === 0) return null;

  return (
    <Banner
      tone="primary"
      icon="scan-outline"
      title={strings.kitchen.resumeReviewTitle}
      message={strings.kitchen.describeCount(rowCount)}
      action={
        <Chip label={strings.kitchen.resumeReview} isSelected onPress={() => navigation.navigate('Review')} />
      }
    />
  );
}
