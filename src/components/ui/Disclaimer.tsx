import type { ReactElement } from 'react';
import { DISCLAIMER } from '@/src/lib/investigations/labels';
import { AppText } from './AppText';

export function Disclaimer(): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" isCentered>
      {DISCLAIMER}
    </AppText>
  );
}
