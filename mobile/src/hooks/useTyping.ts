import { TYPING_TIMEOUT_MS } from '@kelok/core';
import { useEffect, useRef, useState } from 'react';

import { useAccountRuntime } from './useAccount';

/** Half of the timeout, so that the indicator survives a slow event. */
const TYPING_EVENT_INTERVAL_MS = TYPING_TIMEOUT_MS / 2;

/** A rider stops typing by sending the message, or 5 s after their last `typing` event. */
export function useTypingUsernames(threadId: string): string[] {
  const { realtime, services } = useAccountRuntime();
  const [usernames, setUsernames] = useState<string[]>([]);

  useEffect(() => {
    const timersByUsername = new Map<string, () => void>();
    function stopTyping(username: string): void {
      timersByUsername.get(username)?.();
      if (timersByUsername.delete(username)) setUsernames([...timersByUsername.keys()]);
    }
    const subscriptions = [
      realtime.subscribe('typing', ({ threadId: eventThreadId, username }) => {
        if (eventThreadId !== threadId) return;
        timersByUsername.get(username)?.();
        timersByUsername.set(
          username,
          services.clock.startTimer(() => stopTyping(username), TYPING_TIMEOUT_MS),
        );
        setUsernames([...timersByUsername.keys()]);
      }),
      realtime.subscribe('message', ({ message }) => {
        if (message.threadId === threadId) stopTyping(message.sender.username);
      }),
    ];
    return () => {
      for (const cancel of [...subscriptions, ...timersByUsername.values()]) cancel();
    };
  }, [realtime, services, threadId]);
  return usernames;
}

/** Returns a function to call with the draft's text after each edit. */
export function useTypingReporter(threadId: string): (text: string) => void {
  const { realtime, services } = useAccountRuntime();
  const lastReportMsRef = useRef(0);
  return (text) => {
    const nowMs = services.clock.now();
    if (text === '') {
      lastReportMsRef.current = 0;
    } else if (nowMs - lastReportMsRef.current >= TYPING_EVENT_INTERVAL_MS) {
      if (realtime.send({ type: 'typing', threadId })) lastReportMsRef.current = nowMs;
    }
  };
}
