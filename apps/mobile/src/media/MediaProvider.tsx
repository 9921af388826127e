import { createContext, type ReactNode, useCallback, useMemo } from 'react';

import { MediaSourceContext } from '@/components';
import { useRequiredContext } from '@/services';
import { useAccount, useApi, useIsSignedIn } from '@/session';

import { MediaCache } from './MediaCache';

const MediaCacheContext = createContext<MediaCache | null>(null);

export function MediaProvider({ children }: { children: ReactNode }) {
  const { storage } = useAccount();
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const cache = useMemo(() => new MediaCache(storage.files), [storage]);

  const resolveSource = useCallback(
    async (mediaPath: string) => ({
      uri: await cache.resolveUri(mediaPath, isSignedIn ? api : null),
    }),
    [cache, api, isSignedIn],
  );

  return (
    <MediaCacheContext value={cache}>
      <MediaSourceContext value={resolveSource}>{children}</MediaSourceContext>
    </MediaCacheContext>
  );
}

export function useMediaCache(): MediaCache {
  return useRequiredContext(MediaCacheContext, 'MediaCacheContext');
}
