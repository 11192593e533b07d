import { useNavigation } from 'expo-router';
import { navigateBack } from '@/src/lib/navigation';

/** Returns a function that leaves the caller's screen, and does nothing once it has been left. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
