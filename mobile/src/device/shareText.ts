// Shares text through the phone's share sheet.
import { Share } from 'react-native';

import type { ShareText } from './shareText.types';

export const shareText: ShareText = async (text) => {
  await Share.share({ message: text });
  return 'offered';
};
