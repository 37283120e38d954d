import { type CollectionName, indexById } from '@platesift/domain/records';
import { z } from 'zod';
import {
  type LocalRecord,
  localRecordSchemaByCollection,
  type LocalVersion,
  localVersionSchema,
} from './localRecord';

export interface Collection<Name extends CollectionName> {
  records: ReadonlyMap<string, LocalRecord<Name>>;
  /** Kept after their acknowledgment, because a server restored from a backup can lose them. */
  tombstones: ReadonlyMap<string, LocalVersion>;
}

interface Shard<Name extends CollectionName> {
  records: LocalRecord<Name>[];
  tombstones: LocalVersion[];
}

/** Two hex digits give 256 shards, each far below Android's limit of 2 MB per storage row. */
function getShardKey(name: CollectionName, id: string): string {
  return `${name}/${id.slice(0, 2)}`;
}

export function parseCollection<Name extends CollectionName>(
  name: Name,
  dataByShardKey: Record<string, unknown>,
): Collection<Name> {
  const recordSchema: z.ZodType<LocalRecord<Name>> = localRecordSchemaByCollection[name];
  const shardSchema = z.object({
    records: z.array(recordSchema),
    tombstones: z.array(localVersionSchema),
  });
  const shards = Object.entries(dataByShardKey)
    .filter(([shardKey]) => shardKey.startsWith(`${name}/`))
    .map(([, data]) => shardSchema.parse(data));

  return {
    records: indexById(shards.flatMap((shard) => shard.records)),
    tombstones: indexById(shards.flatMap((shard) => shard.tombstones)),
  };
}

/** Returns the content of each shard that holds one of `changedIds`, by shard key. */
export function buildShards<Name extends CollectionName>(
  name: Name,
  collection: Collection<Name>,
  changedIds: string[],
): Record<string, Shard<Name>> {
  const shards: Record<string, Shard<Name>> = {};
  for (const id of changedIds) shards[getShardKey(name, id)] = { records: [], tombstones: [] };

  for (const record of collection.records.values()) {
    shards[getShardKey(name, record.id)]?.records.push(record);
  }
  for (const tombstone of collection.tombstones.values()) {
    shards[getShardKey(name, tombstone.id)]?.tombstones.push(tombstone);
  }
  return shards;
}
