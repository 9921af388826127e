import type { Store } from '@/services';

export const STORE_NAMES: Record<Store, string> = { apple: 'App Store', google: 'Google Play' };

export const SUBSCRIPTION_PAGE_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};
