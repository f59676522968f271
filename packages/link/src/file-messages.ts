import * as z from 'zod';
import { CHUNK_BYTES, MAX_FILES_LISTED, MAX_NAME_LENGTH } from './limits';

const count = z.int().min(0);

/** A file on the PC. Its id tells nothing of its name or place, and changes if the file does. */
const remoteFileSchema = z.object({ id: z.string().max(64), size: count, savedAt: z.number() });
export type RemoteFile = z.infer<typeof remoteFileSchema>;

const backupCopySchema = remoteFileSchema.extend({
  /** The same for all copies that one pairing stored. */
  pairing: z.string().max(64),
  deviceName: z.string().max(MAX_NAME_LENGTH),
  /** Whether the pairing that asks stored it. */
  own: z.boolean(),
});
export type BackupCopy = z.infer<typeof backupCopySchema>;

const fileServiceSchema = z.enum(['backups', 'screenshots']);
export type FileService = z.infer<typeof fileServiceSchema>;

export const chunkSchema = z
  .custom<Uint8Array>((value) => ArrayBuffer.isView(value) && value.byteLength <= CHUNK_BYTES)
  .optional();

export const fileRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('list-backups') }),
  z.object({ action: z.literal('list-screenshots') }),
  /** Answered with the chunk at `offset`. */
  z.object({
    action: z.literal('read'),
    service: fileServiceSchema,
    file: remoteFileSchema.shape.id,
    offset: count,
  }),
  /** Comes with the chunk at `offset` of a backup that is `size` bytes long. */
  z.object({ action: z.literal('write-backup'), size: count, offset: count }),
  z.object({ action: z.literal('delete-backups') }),
]);
export type FileRequest = z.infer<typeof fileRequestSchema>;

const fileFaultSchema = z.enum(['too-large', 'gone', 'failed']);
export type FileFault = z.infer<typeof fileFaultSchema>;

const screenshotListSchema = z.object({
  count,
  /** The newest of them, oldest first. */
  files: z.array(remoteFileSchema).max(MAX_FILES_LISTED),
});
export type ScreenshotList = z.infer<typeof screenshotListSchema>;

/** A fault, or the part that the request asked for. */
export const fileReplySchema = z.object({
  fault: fileFaultSchema.catch('failed').nullable().default(null),
  backups: z.array(backupCopySchema).max(MAX_FILES_LISTED).optional(),
  screenshots: screenshotListSchema.optional(),
  chunk: chunkSchema,
});
export type FileReply = Partial<z.infer<typeof fileReplySchema>>;
