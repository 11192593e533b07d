import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useServices } from '@/src/context/ServicesContext';
import { createSessionStore, type SessionStore } from '@/src/lib/session/sessionStore';
import { fonts } from '@/src/theme';

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.regular]: Geist_400Regular,
  [fonts.medium]: Geist_500Medium,
  [fonts.semibold]: Geist_600SemiBold,
  [fonts.mono]: GeistMono_400Regular,
};

/** Returns null until the fonts and the stored session have loaded. Throws if either fails. */
export function useAppStartup(): SessionStore | null {
  const services = useServices();
  const [readyStore, setReadyStore] = useState<SessionStore | null>(null);
  const [startupError, setStartupError] = useState<unknown>(null);

  useEffect(() => {
    const sessionStore = createSessionStore(services);
    Promise.all([loadFonts(FONT_FILES), sessionStore.restoreSession()])
      .finally(hideSplashScreen)
      .then(() => setReadyStore(sessionStore), setStartupError);
    return sessionStore.stopSession;
  }, [services]);

  if (startupError) throw startupError;
  return readyStore;
}
