import { Stack } from '../Stack';

export type DiaryTabParams = {
  Diary: undefined;
  Log: undefined;
};

export type DiaryStackParams = {
  EntryDetail: { entryId: string };
};

export const diaryGroup = <Stack.Group>{null}</Stack.Group>;
