import { useState, type ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { ShareSheet } from '../export/ShareSheet';
import { IconButton } from '../ui/IconButton';

interface Props {
  record: Investigation;
}

export function ShareButton({ record }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShareSheet record={record} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
