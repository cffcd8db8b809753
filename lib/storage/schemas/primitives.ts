import { z } from 'zod';

export const SCHEMA_VERSION = 1;

export const idSchema = z.string().regex(/^[\w-]+$/);

export const timestampSchema = z.iso.datetime({ offset: true });

/** Relative to the document directory, whose absolute location changes when iOS updates the app. */
export const relativePathSchema = z.string().regex(/^([\w-]+\/)+[\w-]+\.\w+$/);

export const countSchema = z.int().nonnegative();

export const sizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });

/** An upright image without EXIF data. Its size is in pixels. */
export const storedImageSchema = sizeSchema.extend({ uri: relativePathSchema, bytes: countSchema });

export type StoredImage = z.infer<typeof storedImageSchema>;
