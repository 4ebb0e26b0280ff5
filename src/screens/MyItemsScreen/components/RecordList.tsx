import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';

import {ScreenBody} from '@/components/ScreenBody';
import {Column} from '@/components/Stack';
import {SCREEN_PADDING} from '@/constants/layout';

import {UnreadableRecordsNotice} from './UnreadableRecordsNotice';

const CONTENT_STYLE = {paddingHorizontal: SCREEN_PADDING};

interface RecordListProps<Item> {
  records: Item[];
  unreadableCount: number;
  notice?: ReactNode;
  emptyState: ReactNode;
  renderRecord: (record: Item) => ReactElement;
}

export function RecordList<Item extends {id: string}>({
  records,
  unreadableCount,
  notice,
  emptyState,
  renderRecord,
}: RecordListProps<Item>) {
  const notices = (
    <Column $gap={8}>
      <UnreadableRecordsNotice count={unreadableCount} />
      {notice}
    </Column>
  );

  if (records.length === 0) {
    return (
      <ScreenBody>
        {notices}
        {emptyState}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={records}
      keyExtractor={record => record.id}
      renderItem={({item}) => renderRecord(item)}
      ListHeaderComponent={notices}
      contentContainerStyle={CONTENT_STYLE}
      // The default inserts a new record above the visible rows.
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
