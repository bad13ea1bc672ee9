import { useRouter } from 'expo-router';

/** Returns a function that opens the previous screen, or Today when a link opened the current screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
