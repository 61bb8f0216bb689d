import type { ReactElement } from 'react';
import type { PictureId } from '@domain/food/picture';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import type { NoticeType } from './select-notice';
import { SettingsLink } from './settings-link';

type RecoveryAction = 'settings' | 'retry' | 'retake' | 'pick';

const NOTICES: Record<NoticeType, { picture: PictureId; actions: RecoveryAction[] }> = {
  denied: { picture: 'camera', actions: ['settings', 'pick'] },
  'no-camera': { picture: 'camera', actions: ['pick'] },
  offline: { picture: 'cloud', actions: [] },
  limit: { picture: 'hourglass', actions: [] },
  timeout: { picture: 'hourglass', actions: ['retry', 'retake'] },
  unavailable: { picture: 'cloud', actions: ['retry', 'retake'] },
  unreadable: { picture: 'warning', actions: ['retry', 'retake'] },
  unauthenticated: { picture: 'warning', actions: ['retry'] },
  'invalid-request': { picture: 'warning', actions: ['retake'] },
  'photo-unusable': { picture: 'warning', actions: ['retake'] },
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
  const { picture, actions } = NOTICES[type];
  return (
    <ScreenScrollView>
      <EmptyState picture={picture} {...strings.snap.notices[type]}>
        {actions.includes('settings') && <SettingsLink />}
        {actions.includes('retry') && (
          <Button label={strings.common.tryAgain} icon="refresh" onPress={onRetry} />
        )}
        {actions.includes('retake') && (
          <Button label={strings.snap.retake} icon="camera-outline" variant="tonal" onPress={onRetake} />
        )}
        {actions.includes('pick') && (
          <Button label={strings.snap.library} icon="images-outline" variant="tonal" onPress={onPick} />
        )}
        <Button label={strings.snap.addManually} icon="add" variant="outline" onPress={onAddManually} />
      </EmptyState>
    </ScreenScrollView>
  );
}
