import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Vibration} from 'react-native';

import {checkTicket, type TicketCheck} from '../../../hooks/checkIn/ticketCheck';
import {joinDetails} from '../../../i18n/formatters';
import {describeCheck, showCheckInFailure} from '../scanMessages';
import {getScanSignal} from '../scanSignals';

// How long a scanned code must be out of view before it counts as presented again.
const RESCAN_DELAY_MS = {withResult: 4000, withoutResult: 700};

interface ScannerState {
  result: TicketCheck | undefined;
  isChecking: boolean;
  submitTicket: (ticket: string) => void;
  /** Takes every frame's code, and submits a code once for as long as it stays in view. */
  handleCameraCode: (text: string) => void;
  clearResult: () => void;
}

/** Checks tickets for `sessionId`, one at a time. While `isPaused`, the camera submits nothing. */
export function useScanner(sessionId: string, isPaused: boolean): ScannerState {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [result, setResult] = useState<TicketCheck>();
  const [isChecking, setIsChecking] = useState(false);
  // Several frames can arrive before the render that shows `isChecking`.
  const isInFlight = useRef(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  function presentResult(check: TicketCheck) {
    const {heading, reason, party} = describeCheck(check);
    const audience = check.booking?.audience ?? 'all';
    setResult(check);
    Vibration.vibrate(getScanSignal(check.outcome).vibrationPattern);
    AccessibilityInfo.announceForAccessibility(
      joinDetails([heading, reason, party, audience !== 'all' && t(`audiences.${audience}`)]),
    );
  }

  function submitTicket(ticket: string) {
    isInFlight.current = true;
    setIsChecking(true);
    setResult(undefined);
    void checkTicket(queryClient, {sessionId, ticket})
      .then(presentResult, showCheckInFailure)
      .finally(() => {
        isInFlight.current = false;
        setIsChecking(false);
      });
  }

  function handleCameraCode(text: string) {
    const currentTime = Date.now();
    const delayMs =
      result || isInFlight.current ? RESCAN_DELAY_MS.withResult : RESCAN_DELAY_MS.withoutResult;
    const isStillInView = currentTime - (lastSeenTimes.current.get(text) ?? 0) < delayMs;
    if (isStillInView) {
      lastSeenTimes.current.set(text, currentTime);
    } else if (!isPaused && !isInFlight.current) {
      lastSeenTimes.current.set(text, currentTime);
      submitTicket(text);
    }
  }

  return {
    result,
    isChecking,
    submitTicket,
    handleCameraCode,
    clearResult: () => setResult(undefined),
  };
}
