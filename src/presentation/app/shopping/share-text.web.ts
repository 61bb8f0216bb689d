import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@presentation/base/feedback/toast';
import { strings } from '@presentation/i18n/strings';

/** Copies `text` to the clipboard. Rejects when the browser denies the write. */
export async function shareText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('Clipboard.setStringAsync() returned false');
  showToast(strings.shopping.copied);
}
