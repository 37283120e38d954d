import { Stack } from '../Stack';

export type DiaryTabParams = {
  /** `entryId` selects the day of that entry. */
  Diary: { entryId: string } | undefined;
  Log: undefined;
};

export type DiaryStackParams = {
  EntryDetail: { entryId: string };
};

export const diaryGroup = <Stack.Group>{null}</Stack.Group>;
