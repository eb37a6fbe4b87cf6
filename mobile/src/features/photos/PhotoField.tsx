// Takes, chooses or removes an item's photo. The form saves the value with `savePhotoEdit`.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_SOURCES, pickPhoto, type PhotoFailure, type PhotoSource } from '@/device/photos';
import { ItemPicture, type ItemPictureProps } from '@/features/shared/ItemPicture';
import { Button, Column, Field, IconButton, Notice, Row, type IconName } from '@/ui';

import type { PhotoEdit } from './savePhotoEdit';

const PREVIEW_SIZE = 88;
const SOURCE_ICONS: Record<PhotoSource, IconName> = { camera: 'camera', library: 'image' };

interface PhotoFieldProps extends Pick<ItemPictureProps, 'item'> {
  value: PhotoEdit;
  onChange: (edit: PhotoEdit) => void;
}

export function PhotoField({ item, value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [failure, setFailure] = useState<PhotoFailure>();
  const hasPhoto = Boolean(value === undefined ? item.photoUrl : value);

  async function handlePick(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    const result = await pickPhoto(source);
    setActiveSource(undefined);
    setFailure(result.status === 'failed' ? result.failure : undefined);
    if (result.status === 'picked') onChange(result.jpegBase64);
  }

  function handleRemove(): void {
    setFailure(undefined);
    onChange(item.photoUrl ? null : undefined);
  }

  return (
    <Field label={t('photos.label')}>
      {/* Above the buttons: this field ends its form, so text below them is out of view. */}
      {failure && <Notice status="error" message={t(`photos.failures.${failure}`)} />}
      <Row>
        <ItemPicture item={item} size={PREVIEW_SIZE} preview={value} />
        <Column flex={1} gap="xs">
          {PHOTO_SOURCES.map((source) => (
            <Button
              key={source}
              label={t(`photos.sources.${source}`)}
              icon={SOURCE_ICONS[source]}
              variant="secondary"
              size="small"
              isLoading={source === activeSource}
              isDisabled={activeSource !== undefined}
              onPress={() => void handlePick(source)}
            />
          ))}
        </Column>
        {hasPhoto && (
          <IconButton icon="trash-2" label={t('photos.remove')} onPress={handleRemove} />
        )}
      </Row>
    </Field>
  );
}
