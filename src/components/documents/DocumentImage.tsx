import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAuthorizationHeaders } from '~/hooks/useAuthorizationHeaders';
import { useServices } from '~/hooks/useServices';
import { colors } from '~/theme';

import { isPdf, type ViewableDocument } from './ViewableDocument';

interface DocumentImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'accessibilityLabel' | 'contentFit' | 'onLoad'
> {
  document: ViewableDocument;
  /** The page to show at full size. Without it, the thumbnail is shown. */
  pageNumber?: number;
  renderError: (retryLoad: () => void) => ReactNode;
}

/** A photo of a till receipt starts with blank paper, whereas a PDF starts with its letterhead. */
function getCropPosition(document: ViewableDocument): ImageProps['contentPosition'] {
  return isPdf(document) ? 'top' : { top: '33%', left: '50%' };
}

function getImagePath(document: ViewableDocument, pageNumber: number | undefined): string {
  const documentPath = `/documents/${document.id}`;
  if (pageNumber === undefined) return `${documentPath}/thumbnail`;
  return isPdf(document) ? `${documentPath}/pages/${pageNumber}` : documentPath;
}

/** Fills its parent with a document's image, and renews the access token when it has expired. */
export function DocumentImage({
  document,
  pageNumber,
  renderError,
  onLoad,
  ...imageProps
}: DocumentImageProps): ReactNode {
  const { apiUrl } = useServices();
  const { headers, renewHeaders } = useAuthorizationHeaders();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const isOnServer = document.source === 'server';
  const uri = isOnServer ? apiUrl + getImagePath(document, pageNumber) : document.uri;
  const source = useMemo(
    () => (isOnServer ? { uri, headers, cacheKey: uri } : { uri }),
    [headers, isOnServer, uri],
  );

  async function handleError(): Promise<void> {
    const isRetrying = isOnServer && (await renewHeaders());
    if (!isRetrying) setStatus('failed');
  }

  if (status === 'failed') {
    return <View style={styles.container}>{renderError(() => setStatus('loading'))}</View>;
  }
  return (
    <View style={styles.container}>
      {status === 'loading' && (
        <ActivityIndicator testID="image-loading" aria-hidden color={colors.brandTintStrong} />
      )}
      <Image
        accessible={imageProps.accessibilityLabel !== undefined}
        accessibilityLabel=""
        {...imageProps}
        source={source}
        contentPosition={imageProps.contentFit === 'contain' ? 'center' : getCropPosition(document)}
        draggable={false}
        loading="eager"
        cachePolicy={isOnServer && document.isCacheable ? 'memory-disk' : 'memory'}
        onLoad={(event) => {
          setStatus('loaded');
          onLoad?.(event);
        }}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
