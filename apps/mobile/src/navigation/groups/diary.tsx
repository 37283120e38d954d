import { DiarySearchScreen } from '@/screens/Diary/DiarySearchScreen';
import { EntryDetailScreen } from '@/screens/EntryDetail/EntryDetailScreen';
import { EntryEditorScreen } from '@/screens/EntryDetail/EntryEditorScreen';
import { Stack } from '../Stack';

export type DiaryTabParams = {
  /** `entryId` selects the day of that entry. */
  Diary: { entryId: string } | undefined;
  /** `dayIndex` backdates the new entry to that day. */
  Log: { dayIndex?: number } | undefined;
};

export type DiaryStackParams = {
  DiarySearch: undefined;
  EntryDetail: { entryId: string };
  EntryEditor: { entryId: string };
};

export const diaryGroup = (
  <Stack.Group>
    <Stack.Screen name="DiarySearch" component={DiarySearchScreen} />
    <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
  </Stack.Group>
);
