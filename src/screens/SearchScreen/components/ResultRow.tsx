import {highlightMatches} from '@okolica/core/search/highlightMatches';
import {parsePlotId} from '@okolica/core/search/plotId';
import type {SearchItem} from '@okolica/core/search/searchItem';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {font} from '@/constants/typography';
import {useSearchItemDisplay} from '@/hooks/useSearchItemDisplay';

interface ResultRowProps {
  item: SearchItem;
  queryText: string;
  onPress: () => void;
}

export function ResultRow({item, queryText, onPress}: ResultRowProps) {
  const {t} = useTranslation();
  const {icon, tone, kindLabel, areaName} = useSearchItemDisplay(item);
  const sheetNumber = parsePlotId(item.id)?.sheetNumber;
  const location = [
    item.address,
    areaName,
    sheetNumber && t('search.mapSheet', {number: sheetNumber}),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={highlightMatches(item.label, queryText).map(
        ({text, isMatch}, index) => (
          <Segment key={index} $isMatch={isMatch}>
            {text}
          </Segment>
        ),
      )}
      subtitle={location ? `${kindLabel} · ${location}` : kindLabel}
      onPress={onPress}
    />
  );
}

const Segment = styled.Text<{$isMatch: boolean}>`
  font-family: '${({$isMatch}) => ($isMatch ? font.bold : font.regular)}';
`;
