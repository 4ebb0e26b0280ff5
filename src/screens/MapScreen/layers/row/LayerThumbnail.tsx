import Layers from 'lucide-react-native/icons/layers';
import {useCallback, useState} from 'react';
import styled from 'styled-components/native';

import {IconTile} from '@/components/IconTile';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';

const SIZE = 48;

export function LayerThumbnail({url}: {url: string | undefined}) {
  // Not a boolean, because the catalogue list reuses this component for other layers.
  const [failedUrl, setFailedUrl] = useState<string>();
  const handleError = useCallback(() => setFailedUrl(url), [url]);

  if (!url || url === failedUrl) {
    return <IconTile icon={Layers} size={SIZE} />;
  }
  return (
    <Thumbnail
      key={url}
      aria-hidden
      source={{uri: url}}
      onError={handleError}
    />
  );
}

const Thumbnail = styled.Image`
  width: ${SIZE}px;
  height: ${SIZE}px;
  border: 1px solid ${color.outline};
  border-radius: ${radius.tile}px;
  background-color: ${color.fill};
`;
