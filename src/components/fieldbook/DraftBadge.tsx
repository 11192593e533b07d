import type { ComponentProps, ReactElement } from 'react';
import type { DraftStatus } from '@/src/lib/drafts/draftStatus';
import { Badge } from '../ui/Badge';

const BADGES: Record<DraftStatus['kind'], ComponentProps<typeof Badge>> = {
  draft: { label: 'Draft' },
  rejected: { label: 'Not sent', color: 'error', icon: 'alert-circle-outline' },
  queued: { label: 'Queued', color: 'warning', icon: 'time-outline' },
  uploading: { label: 'Uploading', color: 'observation', icon: 'cloud-upload-outline' },
};

interface Props {
  kind: DraftStatus['kind'];
}

export function DraftBadge({ kind }: Props): ReactElement {
  return <Badge {...BADGES[kind]} />;
}
