import { useState } from 'react';

interface ConfirmSheetState<Subject> {
  /** Kept after the sheet closes, so that its text stays during the transition. */
  subject: Subject | undefined;
  openSheet: (subject: Subject) => void;
  sheetProps: { isOpen: boolean; onConfirm: () => void; onClose: () => void; onClosed: () => void };
}

/** Calls `onConfirmed` only once the sheet is gone, so that it can navigate. */
export function useConfirmSheet<Subject>(
  onConfirmed: (subject: Subject) => void,
): ConfirmSheetState<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [phase, setPhase] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function openSheet(nextSubject: Subject) {
    setSubject(nextSubject);
    setPhase('open');
  }

  function handleClosed() {
    if (phase !== 'confirmed' || subject === undefined) return;
    setPhase('closed');
    onConfirmed(subject);
  }

  return {
    subject,
    openSheet,
    sheetProps: {
      isOpen: phase === 'open',
      onConfirm: () => setPhase('confirmed'),
      onClose: () => setPhase('closed'),
      onClosed: handleClosed,
    },
  };
}
