import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that pops the screen. A screen opened by a link has nothing under it, so it goes to Jobs. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A second tap, or a save that ends after the user has left, would pop the screen underneath.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
