import { useState, type ReactElement } from 'react';
import { confirmAction } from '@presentation/base/feedback/dialog';
import { showErrorToast } from '@presentation/base/feedback/toast';
import { useIsOnline, useServices } from '@presentation/base/hooks/use-services';
import { MenuRow } from '@presentation/base/widgets/menu-row';
import { strings } from '@presentation/i18n/strings';

export function DeleteAccountRow(): ReactElement {
  const { account } = useServices();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: strings.account.deleteTitle,
      message: strings.account.deleteMessage,
      confirmLabel: strings.account.deleteConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const result = await account.deleteAccount();
    setIsDeleting(false);
    if (!result.ok) showErrorToast(strings.account.deleteFailed);
  }

  return (
    <MenuRow
      title={isDeleting ? strings.account.deleting : strings.account.deleteAccount}
      subtitle={isOnline ? strings.account.deleteHint : strings.common.needsConnection}
      icon="trash-outline"
      isDestructive
      disabled={!isOnline || isDeleting}
      onPress={deleteAccount}
    />
  );
}
