import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import type { AnalysisResult, Investigation } from '@/src/lib/api/generated/types.gen';
import { logBackgroundError } from '@/src/lib/appError';
import { buildShareText } from '@/src/lib/investigations/shareText';
import { IconButton } from '../ui/IconButton';

interface Props {
  record: Investigation;
  result: AnalysisResult;
}

export function ShareButton({ record, result }: Props): ReactElement {
  const { mutate } = useMutation({
    mutationFn: () =>
      Share.share({ message: buildShareText(record, result) }).catch(logBackgroundError),
  });
  return <IconButton icon="share-outline" label="Share" onPress={mutate} />;
}
