import { MAX_DESIGN_BYTES, MAX_IMAGE_BYTES } from '@planner/plan/model';
import { DESIGN_TOO_LARGE } from '@planner/plan/schema';
import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '@/ApiError';

const SMALL_BODY_BYTES = 32 * 1024;
const TOO_LARGE_CODES: unknown[] = ['entity.too.large', 'LIMIT_FILE_SIZE'];

/** Puts a parser's failure in our words. Its own message may quote the body, password and all. */
const withOwnErrors =
  (parse: RequestHandler, malformed: string, tooLarge: string): RequestHandler =>
  (request, response, next) =>
    parse(request, response, (error?: unknown) => {
      if (!error) return next();
      const { type, code } = error as { type?: string; code?: string };
      const isTooLarge = TOO_LARGE_CODES.includes(type ?? code);
      next(isTooLarge ? new ApiError('too_large', tooLarge) : new ApiError('bad_request', malformed));
    });

const onlyJson: RequestHandler = (request, _response, next) => {
  if (request.is('json')) next();
  else next(new ApiError('bad_request', 'Send a JSON object, with the header "Content-Type: application/json".'));
};

const jsonUpTo = (limit: number, tooLarge: string): RequestHandler[] => [
  onlyJson,
  withOwnErrors(express.json({ limit }), 'The body is not a valid JSON object in UTF-8.', tooLarge),
];

export const smallJson = jsonUpTo(SMALL_BODY_BYTES, `The body can be at most ${SMALL_BODY_BYTES / 1024} kB.`);
export const designJson = jsonUpTo(MAX_DESIGN_BYTES + SMALL_BODY_BYTES, DESIGN_TOO_LARGE);

export const NO_FILE = 'Send one picture as multipart/form-data, in a field named "file".';

export const pictureForm = withOwnErrors(
  multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1024 } }).single('file'),
  NO_FILE,
  `A picture can be at most ${MAX_IMAGE_BYTES / 2 ** 20} MB.`,
);
