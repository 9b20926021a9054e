import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { resetGrantChanged } from '../../store/slices/pinSlice';
import { signInFailureDismissed } from '../../store/slices/signInSlice';
import { type PinAction, PinPrompt } from './PinPrompt';
import { PinReset } from './PinReset';

interface Props extends PinAction {
  onPinReset?: () => void;
}

/** The screen of every action that needs the PIN. A PIN reset never runs the action. */
export function PinEntry({ onPinReset, ...action }: Props) {
  const dispatch = useAppDispatch();
  const [isResetting, setIsResetting] = useState(false);
  const [hasNewPin, setHasNewPin] = useState(false);

  function startReset(): void {
    dispatch(signInFailureDismissed());
    setIsResetting(true);
  }

  function cancelReset(): void {
    dispatch(resetGrantChanged(null));
    setIsResetting(false);
  }

  function finishReset(): void {
    setIsResetting(false);
    setHasNewPin(true);
    onPinReset?.();
  }

  return isResetting ? (
    <PinReset onCancel={cancelReset} onSaved={finishReset} />
  ) : (
    <PinPrompt {...action} hasNewPin={hasNewPin} onForgotPin={startReset} />
  );
}
