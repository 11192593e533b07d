export { DraftForm as default } from '@/src/components/capture/DraftForm';
