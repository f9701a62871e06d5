import type { FastifyRequest } from 'fastify';
import { ApiError, invalid } from '../errors';

export interface Upload {
  name: string;
  /** Null for a file over the limit. */
  bytes: Buffer | null;
}

interface FormLimits {
  files: number;
  fileSize: number;
  fields: number;
  fieldSize: number;
}

async function* partsOf(
  request: FastifyRequest,
  limits: FormLimits,
): AsyncGenerator<[field: string, content: string | Upload]> {
  const options = { limits, throwFileSizeLimit: false };
  try {
    for await (const part of request.parts(options)) {
      if (part.type === 'file') {
        const bytes = await part.toBuffer();
        yield [part.fieldname, { name: part.filename, bytes: part.file.truncated ? null : bytes }];
      } else if (part.valueTruncated) {
        throw new ApiError(
          413,
          'too_large',
          'That is too much text to send at once.',
          part.fieldname,
        );
      } else {
        yield [part.fieldname, String(part.value).replace(/\r\n/g, '\n')];
      }
    }
  } catch (error) {
    throw (error as ApiError).statusCode === 413
      ? error
      : invalid('body', 'Send the whole form, as multipart/form-data.');
  }
}

/** Gives a form's text fields, and hands over its files one at a time as they arrive. */
export const readMultipartForm = async (
  request: FastifyRequest,
  limits: FormLimits,
  onUpload: (upload: Upload, earlierFields: URLSearchParams) => unknown,
): Promise<URLSearchParams> => {
  const fields = new URLSearchParams();
  for await (const [field, content] of partsOf(request, limits)) {
    if (typeof content === 'string') {
      fields.append(field, content);
    } else if (content.name || content.bytes?.length !== 0) {
      // A file input that was left empty sends neither a name nor bytes.
      await onUpload(content, fields);
    }
  }
  return fields;
};
