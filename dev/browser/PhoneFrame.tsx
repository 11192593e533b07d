import type { ReactElement, ReactNode } from 'react';
import { colors } from '@/src/theme';

/** Sizes the body rather than a wrapper; its transform also confines modals, which are fixed. */
const FRAME_CSS = `
  html { background: ${colors.page}; color-scheme: dark; }
  * { scrollbar-width: none; }
  /* A multiline field grows with its text, as on a phone. */
  textarea { field-sizing: content; }
  @media (min-width: 600px) {
    html { display: grid; place-items: center; background: ${colors.control}; }
    body {
      width: 390px;
      height: min(844px, 96vh);
      overflow: hidden;
      contain: paint;
      transform: translateZ(0);
      border: 1px solid ${colors.border};
      border-radius: 32px;
    }
  }`;

interface Props {
  children: ReactNode;
}

/** Shows the app at phone size in a wide window. */
export function PhoneFrame({ children }: Props): ReactElement {
  return (
    <>
      <style>{FRAME_CSS}</style>
      {children}
    </>
  );
}
