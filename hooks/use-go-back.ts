import { useRouter } from 'expo-router';

/** Returns a function that pops the screen. A screen opened by a link has nothing under it, so it goes to Jobs. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
