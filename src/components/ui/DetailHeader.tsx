import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle: string;
  /** Absent while the title cannot be changed. */
  onRename?: () => void;
  children: ReactNode;
}

/** The header of a draft or record. `children` are its icon buttons. */
export function DetailHeader({ title, subtitle, onRename, children }: Props): ReactElement {
  const navigateBack = useNavigateBack();
  return (
    <HeaderRow>
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <Touchable
        aria-label={`${title}. Edit title`}
        accessibilityHint={subtitle}
        disabled={!onRename}
        onPress={() => onRename?.()}
        style={styles.titles}
      >
        <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Touchable>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
