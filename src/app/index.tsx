import type { ReactElement } from 'react';

import { Body } from '../body/Body';
import { TutorialOverlay } from '../tutorial/TutorialOverlay';
import { useWelcomeModal } from '../tutorial/useWelcomeModal';

export default function InstrumentScreen(): ReactElement {
  useWelcomeModal();
  return (
    <>
      <Body />
      <TutorialOverlay />
    </>
  );
}
