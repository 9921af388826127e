import * as Speech from 'expo-speech';

/** Gives the phone an English voice for one launch, and clears the recorded speech. */
export function installVoice(): void {
  const voices = [{ language: 'en-NG' } as Speech.Voice];
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValueOnce(voices);
  jest.mocked(Speech.speak).mockClear();
}

export function listUtterances(): string[] {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}
