import type { ReactElement } from 'react';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { Notice } from './Notice';

const TITLE = 'Changed while you were editing';

interface Props {
  savedText: string;
}

/** Shows the saved text beside a field that keeps what the user typed. */
export function ConflictNotice({ savedText }: Props): ReactElement {
  const message = savedText === '' ? 'It is now empty.' : `It now says: “${savedText}”`;
  useAnnouncement(`${TITLE}. ${message}`);
  return <Notice tone="info" title={TITLE} message={message} />;
}
