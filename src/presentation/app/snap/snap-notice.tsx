import type { ReactElement } from 'react';
import type { PictureId } from '@domain/food/picture';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import type { NoticeType } from './select-notice';
import { SettingsLink } from './settings-link';

type Remedy = 'settings' | 'retry' | 'retake' | 'pick';

const NOTICES: Record<NoticeType, { picture: PictureId; remedies: Remedy[] }> = {
  denied: { picture: 'camera', remedies: ['settings', 'pick'] },
  'no-camera': { picture: 'camera', remedies: ['pick'] },
  offline: { picture: 'cloud', remedies: [] },
  limit: { picture: 'hourglass', remedies: [] },
  timeout: { picture: 'hourglass', remedies: ['retry', 'retake'] },
  unavailable: { picture: 'cloud', remedies: ['retry', 'retake'] },
  unreadable: { picture: 'warning', remedies: ['retry', 'retake'] },
  unauthenticated: { picture: 'warning', remedies: ['retry'] },
  'invalid-request': { picture: 'warning', remedies: ['retake'] },
  'photo-unusable': { picture: 'warning', remedies: ['retake'] },
};

interface SnapNoticeProps {
  type: NoticeType;
  onRetry: () => void;
  onRetake: () => void;
  onPick: () => void;
  onAddManually: () => void;
}

export function SnapNotice({
  type,
  onRetry,
  onRetake,
  onPick,
  onAddManually,
}: SnapNoticeProps): ReactElement {
  const { picture, remedies } = NOTICES[type];
  return (
    <ScreenScrollView>
      <EmptyState picture={picture} {...strings.snap.notices[type]}>
        {remedies.includes('settings') && <SettingsLink />}
        {remedies.includes('retry') && (
          <Button label={strings.common.tryAgain} icon="refresh" onPress={onRetry} />
        )}
        {remedies.includes('retake') && (
          <Button label={strings.snap.retake} icon="camera-outline" variant="tonal" onPress={onRetake} />
        )}
        {remedies.includes('pick') && (
          <Button label={strings.snap.library} icon="images-outline" variant="tonal" onPress={onPick} />
        )}
        <Button label={strings.snap.addManually} icon="add" variant="outline" onPress={onAddManually} />
      </EmptyState>
    </ScreenScrollView>
  );
}
