import { router } from 'expo-router';

/** Closes the top sheet without asking. With no route beneath it, navigates to `/`. */
export function closeSheet(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
