import { Fragment, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '~/components/BottomSheet';
import { Divider } from '~/components/Divider';
import type { IconName } from '~/components/Icon';
import { IconCircle } from '~/components/IconCircle';
import { ListRow } from '~/components/ListRow';
import { PillGroup } from '~/components/PillGroup';
import type { DocumentSource } from '~/hooks/claims/useDocumentPicker';
import { documentKindSchema } from '~/outbox/draft';
import type { DocumentKind } from '~/store/api';

interface AddDocumentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet is gone, because iOS cannot present a picker over a closing modal. */
  onSelect: (source: DocumentSource, kind: DocumentKind) => void;
}

const SOURCES: { source: DocumentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'pdf', icon: 'document-outline' },
];

export function AddDocumentSheet({ isOpen, onClose, onSelect }: AddDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<DocumentKind>('receipt');
  const selectedSourceRef = useRef<DocumentSource>(null);

  function selectSource(source: DocumentSource) {
    selectedSourceRef.current = source;
    onClose();
  }

  function handleClosed() {
    if (selectedSourceRef.current) onSelect(selectedSourceRef.current, kind);
    selectedSourceRef.current = null;
    setKind('receipt');
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('claimForm.documents.sheetTitle')}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <View>
        <PillGroup
          label={t('claimForm.documents.kindLabel')}
          options={documentKindSchema.options.map((value) => ({
            value,
            label: t(`documents.kind.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {SOURCES.map(({ source, icon }, index) => (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListRow
              {...t(`claimForm.documents.sources.${source}`, { returnObjects: true })}
              leading={<IconCircle icon={icon} />}
              onPress={() => selectSource(source)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
