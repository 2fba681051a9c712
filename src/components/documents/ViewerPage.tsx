import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { useFormatters } from '~/i18n/useFormatters';

import { DocumentImage } from './DocumentImage';
import { isPdf, type ViewableDocument } from './ViewableDocument';
import { ViewerMessage } from './ViewerMessage';
import { ZoomableView } from './ZoomableView';
import { getContainedSize, type Size } from './zoomTransform';

interface ViewerPageProps {
  document: ViewableDocument;
  pageNumber: number;
  viewport: Size;
  rotationDegrees: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ViewerPage({
  document,
  pageNumber,
  viewport,
  rotationDegrees,
  isZoomed,
  onZoomChange,
}: ViewerPageProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const [aspectRatio, setAspectRatio] = useState(1);
  const kindName = t(`documents.kind.${document.kind}`);

  if (document.source === 'device' && isPdf(document)) {
    return (
      <View style={viewport}>
        <ViewerMessage
          icon="document-text-outline"
          title={document.fileName ?? kindName}
          message={t('documents.unsentPdf')}
        >
          <Text variant="label" color="onBrand">
            {formatFileSize(document.bytes)}
          </Text>
        </ViewerMessage>
      </View>
    );
  }

  // A quarter turn swaps the frame's sides, so that the rotated image still fits the viewport.
  const isSideways = rotationDegrees % 180 !== 0;
  const frame = isSideways ? { width: viewport.height, height: viewport.width } : viewport;
  const content = getContainedSize(isSideways ? 1 / aspectRatio : aspectRatio, viewport);

  return (
    <ZoomableView bounds={{ viewport, content }} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <View style={[frame, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
        <DocumentImage
          document={document}
          pageNumber={pageNumber}
          accessibilityLabel={kindName}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          renderError={(retryLoad) => (
            <ViewerMessage
              icon="cloud-offline-outline"
              title={t('documents.loadFailed')}
              message={t('documents.loadFailedHint')}
            >
              <Button
                variant="tonal"
                size="compact"
                label={t('common.tryAgain')}
                onPress={retryLoad}
              />
            </ViewerMessage>
          )}
        />
      </View>
    </ZoomableView>
  );
}
