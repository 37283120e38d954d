import { type CollectionName, type Profile, PROFILE_ID } from '@platesift/domain/records';
import { invariant } from 'es-toolkit';
import { useStore } from 'zustand';
import type { LocalRecord } from '@/stores/localRecord';
import { useSession } from './sessionContext';

/** The map keeps its identity until a record of the collection changes. */
export function useRecords<Name extends CollectionName>(
  name: Name,
): ReadonlyMap<string, LocalRecord<Name>> {
  return useStore(useSession().records.state, (state) => state[name].records);
}

/** Returns undefined after the record is deleted, which another device can do at any time. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): LocalRecord<Name> | undefined {
  return useStore(useSession().records.state, (state) => state[name].records.get(id));
}

export function useProfile(): Profile {
  const profile = useRecord('profiles', PROFILE_ID);
  invariant(profile, 'useProfile requires completed onboarding');
  return profile;
}
