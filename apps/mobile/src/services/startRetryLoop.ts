const FIRST_RETRY_DELAY_MS = 20_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

/**
 * Calls `send` now and then with exponential backoff, because leaving a captive portal or buying
 * data produces no network event. Returns the function that stops the calls.
 */
export function startRetryLoop(send: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  async function attemptSend(nextDelayMs: number): Promise<void> {
    await send().catch(() => undefined);
    if (isStopped) return;
    timer = setTimeout(attemptSend, nextDelayMs, Math.min(2 * nextDelayMs, MAX_RETRY_DELAY_MS));
  }
  void attemptSend(FIRST_RETRY_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
