import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { zFollowUpQuestion } from '@/src/lib/api/generated/zod.gen';
import { getErrorCode } from '@/src/lib/appError';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { canSendFollowUp, countRemainingFollowUps } from '@/src/lib/investigations/followUps';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { findTextError } from '@/src/lib/textLimits';
import { spacing } from '@/src/theme';
import { useModelRequest } from '../profile/useConsentGate';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';
import { TextField } from '../ui/TextField';
import { UnsentQuestionGuard } from './UnsentQuestionGuard';

interface Props {
  record: Investigation;
}

export function FollowUpComposer({ record }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const { askFollowUp } = useRecordActions(record.id);
  const { sendRequest, clearError, isPending, error, consentSheet } = useModelRequest(
    (sentQuestion: string) => askFollowUp(sentQuestion).then(() => setText('')),
  );

  const question = text.trim();
  const textError = findTextError(question, zFollowUpQuestion);
  const remainingCount = countRemainingFollowUps(record);
  const isLimitReached = remainingCount === 0;
  const isEditable = isOnline && !isLimitReached && !isPending;
  const canSend = isEditable && !textError && canSendFollowUp(record);

  // After a lost response, a later sync shows that the question in the box has been asked.
  const lastFollowUp = record.followUps.at(-1);
  const [seenFollowUpId, setSeenFollowUpId] = useState(lastFollowUp?.id);
  if (lastFollowUp?.id !== seenFollowUpId) {
    setSeenFollowUpId(lastFollowUp?.id);
    if (lastFollowUp?.question === question) setText('');
  }

  function changeText(newText: string): void {
    clearError();
    setText(newText);
  }

  function sendQuestion(): void {
    Keyboard.dismiss();
    sendRequest(question);
  }

  return (
    <ScreenFooter>
      {error && question !== '' && <ErrorNotice errorCode={getErrorCode(error)} />}
      {isLimitReached && (
        <AppText variant="caption" color="textSecondary">
          {describeErrorCode('follow_up_limit')}
        </AppText>
      )}
      <View style={styles.composer}>
        <View style={styles.field}>
          <TextField
            multiline
            isCompact
            label="Follow-up question"
            placeholder={
              isLimitReached ? 'No follow-ups left' : `Ask a follow-up · ${remainingCount} left`
            }
            value={text}
            editable={isEditable}
            errorMessage={question === '' ? undefined : textError}
            onChangeText={changeText}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send follow-up"
          variant={canSend ? 'accent' : 'filled'}
          isDisabled={!canSend}
          onPress={sendQuestion}
        />
      </View>
      {question !== '' && <UnsentQuestionGuard />}
      {consentSheet}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
