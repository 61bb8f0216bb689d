import { Share } from 'react-native';
import { strings } from '@presentation/i18n/strings';

/** Opens the system share sheet. */
export async function shareText(text: string): Promise<void> {
  const title = strings.shopping.shareTitle;
  await Share.share({ title, message: text }, { subject: title });
}
