import { mediaKey } from '@crm/domain/fields';
import * as z from 'zod';

type Finder = (value: unknown) => string[];

const all = (finders: (Finder | null)[]): Finder | null => {
  const useful = finders.filter((finder) => finder !== null);
  return useful.length === 0 ? null : (value) => useful.flatMap((find) => find(value));
};

/** Compiles a function that lists the media keys in a parsed value; null when the schema can hold none. */
export function mediaKeyFinder(schema: z.core.$ZodType): Finder | null {
  if (schema === mediaKey) return (value) => (typeof value === 'string' ? [value] : []);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return mediaKeyFinder(schema.unwrap());
  }
  if (schema instanceof z.ZodPipe) return mediaKeyFinder(schema.out);
  if (schema instanceof z.ZodUnion) return all(schema.options.map(mediaKeyFinder));
  if (schema instanceof z.ZodArray) {
    const find = mediaKeyFinder(schema.element);
    return find && ((value) => (Array.isArray(value) ? value.flatMap(find) : []));
  }
  if (!(schema instanceof z.ZodObject)) return null;
  return all(
    Object.entries<z.ZodType>(schema.shape).map(([name, field]) => {
      const find = mediaKeyFinder(field);
      return find && ((value) => find((value as Record<string, unknown> | null | undefined)?.[name]));
    }),
  );
}
