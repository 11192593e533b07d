import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { RecordSummary } from '@/src/lib/investigations/summary';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { DeepAnalysisButton } from '../capture/DeepAnalysisOffer';
import { Button } from '../ui/Button';
import { TextButton } from '../ui/TextButton';
import { ReassessButton } from './ReassessButton';
import type { Overlay } from './RecordOverlay';

interface Props {
  record: Investigation;
  summary: RecordSummary;
  onOpen: (overlay: Overlay) => void;
  onShowTests: () => void;
}

function formatTestPrompt(testName: string): string {
  return testName.startsWith('Check ') ? testName : `Check it: ${testName.toLowerCase()}`;
}

/** The summary's button, which depends on what the findings have settled. */
export function NextAction({ record, summary, onOpen, onShowTests }: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const { result } = record;
  if (!result || !summary.reading) return null;

  const { state, nextStep } = summary.reading;
  if (state === 'none_fits') {
    return (
      <>
        {record.mode === 'deep' ? (
          <ReassessButton record={record} variant="primary" />
        ) : (
          <DeepAnalysisButton
            record={record}
            label="Run a Deep Analysis · 1 credit"
            icon="layers-outline"
          />
        )}
        <TextButton
          label="Repeat a test"
          icon="flask-outline"
          color="verification"
          onPress={onShowTests}
          style={styles.repeatButton}
        />
      </>
    );
  }
  if (nextStep) {
    return (
      <Button
        variant="verification"
        icon="flask-outline"
        label={formatTestPrompt(nextStep.name)}
        onPress={() => onOpen({ kind: 'test', resultId: result.id, stepIndex: nextStep.index })}
      />
    );
  }
  if (summary.state === 'determined') return null;
  return (
    <Button
      variant="secondary"
      icon="person-outline"
      label="Record your determination"
      isDisabled={!isOnline}
      onPress={() => onOpen({ kind: 'determination' })}
    />
  );
}

const styles = StyleSheet.create({
  repeatButton: { marginTop: -spacing.md, marginBottom: -spacing.xs },
});
