import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {usePlatform} from '@/platform/PlatformContext';

import {AppText} from '../AppText';
import {Column, Row} from '../Stack';

/** Shows the whole photo in a landscape frame, over a blurred copy that fills the rest. */
export function ReportPhoto({fileName}: {fileName: string}) {
  const {t} = useTranslation();
  const uri = usePlatform().photos.getUri(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <MissingTile $gap={10}>
        <ImageOff size={20} color={color.textMuted} />
        <Column $isFlexible>
          <AppText variant="caption" colorName="textSecondary">
            {t('reports.photo.missing')}
          </AppText>
        </Column>
      </MissingTile>
    );
  }

  return (
    <PhotoFrame>
      <Photo aria-hidden source={{uri}} resizeMode="cover" blurRadius={24} />
      <Photo
        accessible
        role="img"
        aria-label={t('reports.photo.image')}
        source={{uri}}
        resizeMode="contain"
        onError={() => setFailedUri(uri)}
      />
    </PhotoFrame>
  );
}

/** Leaves room for the remove button that the form lays over it. */
const MissingTile = styled(Row)`
  min-height: 68px;
  padding: 8px 64px 8px 12px;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;

const PhotoFrame = styled.View`
  width: 100%;
  aspect-ratio: ${4 / 3};
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;

const Photo = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;
