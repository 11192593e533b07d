import { useState, type ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const FOLDED_LINE_COUNT = 3;
/** About four lines. Folding a shorter text would save no height. */
const MAX_UNFOLDED_LENGTH = 170;

interface Props {
  text: string;
}

export function FoldedText({ text }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || text.length <= MAX_UNFOLDED_LENGTH) {
    return (
      <AppText color="textSecondary" selectable>
        {text}
      </AppText>
    );
  }
  return (
    <Touchable aria-expanded={false} haptic="selection" onPress={() => setIsExpanded(true)}>
      <AppText color="textSecondary" numberOfLines={FOLDED_LINE_COUNT}>
        {text}
      </AppText>
      <AppText variant="captionStrong" color="accent">
        Read more
      </AppText>
    </Touchable>
  );
}
