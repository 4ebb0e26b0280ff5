import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {usePlatform} from '@/platform/PlatformContext';

import {AppText} from '../AppText';

/** Shows the whole photo in a landscape frame, over a blurred copy that fills the rest. */
export function ReportPhoto({fileName}: {fileName: string}) {
  const {t} = useTranslation();
  const uri = usePlatform().photos.getUri(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <Frame>
        <ImageOff size={28} color={color.textMuted} />
        <AppText variant="caption" colorName="textSecondary" isCentered>
          {t('reports.photo.missing')}
        </AppText>
      </Frame>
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

const Frame = styled.View`
  width: 100%;
  min-height: 104px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;

const PhotoFrame = styled(Frame)`
  aspect-ratio: ${4 / 3};
`;

const Photo = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;
