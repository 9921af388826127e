export interface PasskeyService {
  isSupported(): boolean;
}
