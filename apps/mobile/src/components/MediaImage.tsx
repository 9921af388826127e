import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import {
  Image,
  type ImageURISource,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/theme';

import { Icon } from './Icon';

/** Downloads `path` with the session token, or finds it on the phone. Rejects on failure. */
export type ResolveMediaSource = (path: string) => Promise<ImageURISource>;

export const MediaSourceContext = createContext<ResolveMediaSource>((path) =>
  Promise.reject(new Error(`Resolving path=${path} requires a MediaSourceContext ancestor.`)),
);

interface MediaImageProps {
  /** "/media/<key>", optionally with "?size=thumbnail". */
  path: string;
  /** Omit it when the surrounding control names the image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Shown while the image downloads. */
  placeholder?: ReactNode;
  /** Shown when the image cannot be loaded. */
  fallback?: ReactNode;
  /** Must fix the size, so that the layout does not shift when the image loads. */
  style: StyleProp<ViewStyle>;
}

export function MediaImage({
  path,
  label,
  resizeMode = 'cover',
  placeholder,
  fallback = <Icon name="image-outline" size={24} color="controlOutline" />,
  style,
}: MediaImageProps): ReactElement {
  const resolveSource = use(MediaSourceContext);
  const { data: source, isError } = useQuery({
    queryKey: ['mediaSource', path],
    queryFn: () => resolveSource(path),
  });

  return (
    <View style={[styles.frame, style]}>
      {source && (
        <Image
          source={source}
          resizeMode={resizeMode}
          accessible={Boolean(label)}
          role="img"
          aria-label={label}
          style={styles.image}
        />
      )}
      {!source && (isError ? fallback : placeholder)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  image: { width: '100%', height: '100%' },
});
