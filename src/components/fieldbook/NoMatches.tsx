import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  onClear: () => void;
}

export function NoMatches({ onClear }: Props): ReactElement {
  return (
    <EmptyState
      icon="search"
      color="textMuted"
      title="No matches"
      message="Try fewer words or another filter. Search looks in titles, notes, tags and best fits."
    >
      <Button label="Show everything" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
