import { router } from 'expo-router';

/** Goes to Home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** "new": the draft was just prepared. "edit": it was opened from its own detail screen. */
export type FormIntent = 'new' | 'edit';

export function openDraftForm(draftId: string, intent: FormIntent): void {
  router.navigate({ pathname: '/capture', params: { draftId, intent } });
}
