// Noto Sans has ₦, the Yoruba and Igbo marks and Hausa's hooked letters in both weights.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { Asset } from 'expo-asset';

/** TrueType files in base64. */
export interface PdfFonts {
  regular: string;
  bold: string;
}

export async function loadPdfFonts(
  readBase64: (asset: Asset) => Promise<string>
): Promise<PdfFonts> {
  const [regular, bold] = await Promise.all([
    readBase64(Asset.fromModule(NotoSans_400Regular)),
    readBase64(Asset.fromModule(NotoSans_700Bold)),
  ]);
  return { regular, bold };
}
