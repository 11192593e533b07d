import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/src/theme';

interface Props {
  children: ReactNode;
}

/** A plain page: contour lines behind its content, which starts below the status bar. */
export function Screen({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Image source={require('@/assets/images/contours.png')} alt="" style={styles.contours} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  contours: { position: 'absolute', top: 0, width: '100%', aspectRatio: 390 / 420 },
});
