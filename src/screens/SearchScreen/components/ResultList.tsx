import {MAX_RESULT_COUNT} from '@okolica/core/search/rankItems';
import type {SearchItem} from '@okolica/core/search/searchItem';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';

import type {SearchQuery} from '@/api/fetchSearchResults';
import {AppText} from '@/components/AppText';
import {SCREEN_PADDING} from '@/constants/layout';

import {ResultRow} from './ResultRow';

const CONTENT_STYLE = {paddingHorizontal: SCREEN_PADDING};

interface ResultListProps {
  items: SearchItem[];
  query: SearchQuery;
  header: ReactElement | null;
  onSelect: (item: SearchItem) => void;
}

export function ResultList({items, query, header, onSelect}: ResultListProps) {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<SearchItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query.text, query.kind]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({item}) => (
        <ResultRow
          item={item}
          queryText={query.text}
          onPress={() => onSelect(item)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        items.length === MAX_RESULT_COUNT ? (
          <Footer variant="caption" colorName="textMuted" isCentered>
            {t('search.truncated', {limit: MAX_RESULT_COUNT})}
          </Footer>
        ) : null
      }
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible row, which would hide better results above it.
      maintainVisibleContentPosition={{disabled: true}}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const Footer = styled(AppText)`
  padding: 16px 0;
`;
