/// <reference lib="es2024.string" />
import {
  bigint,
  customType,
  type MySqlBigInt53BuilderInitial,
  type MySqlCustomColumnBuilder,
} from 'drizzle-orm/mysql-core';

type CustomColumn<Data> = MySqlCustomColumnBuilder<{
  name: '';
  dataType: 'custom';
  columnType: 'MySqlCustomColumn';
  data: Data;
  driverParam: unknown;
  enumValues: undefined;
}>;

/** Uses one byte per character in an index, where utf8mb4 reserves four. */
export const asciiString = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({ dataType: ({ length }) => `varchar(${length}) character set ascii collate ascii_bin` });

export function uuidColumn(): CustomColumn<string> {
  return asciiString({ length: 36 });
}

/** Milliseconds since the Unix epoch. DATETIME rounds differently on MySQL and MariaDB. */
export function epochMs(): MySqlBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

/** A JSON column. Lone surrogates, which MySQL rejects in JSON, become U+FFFD as in text columns. */
export function jsonValue<Data>(): CustomColumn<Data> {
  return customType<{ data: Data }>({
    dataType: () => 'json',
    toDriver: (data) =>
      JSON.stringify(data, (_key, value: unknown) =>
        typeof value === 'string' ? value.toWellFormed() : value,
      ),
  })();
}
