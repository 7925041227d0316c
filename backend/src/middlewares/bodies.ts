import fs from 'node:fs/promises'
import { promisify } from 'node:util'
import { LIMITS } from '@rental/contract'
import express, { type Request, type Response } from 'express'
import multer from 'multer'
import type { Settings } from '../config/settings'
import { ApiError, invalid } from '../utils/errors'
import { incomingDir } from '../utils/images'

/** Any content type is read as JSON, so a mislabelled body is never taken for an empty one. */
const readBytes = promisify(express.raw({ limit: LIMITS.jsonBytes, type: () => true }))

/** `express.json` would garble bytes that are not UTF-8, and its decoder takes a fortieth of a short write. */
const UTF_8 = new TextDecoder('utf-8', { fatal: true })

const parseJson = async (request: Request, response: Response): Promise<void> => {
  await readBytes(request, response)
  request.body = JSON.parse(UTF_8.decode(request.body) || '{}')
  if (typeof request.body !== 'object' || request.body === null) {
    throw new SyntaxError('The body is no JSON object')
  }
}

const IMAGE_LIMITS = { fileSize: LIMITS.imageBytes, files: 1, fields: 5, fieldSize: 1024 }

const refusal = (error: unknown): ApiError => {
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE' ? new ApiError('too_large') : invalid('file', 'wrong_value')
  }
  const { status, path, syscall } = error as { status?: number } & NodeJS.ErrnoException
  const diskFailed = path !== undefined || syscall === 'write'
  return diskFailed
    ? new ApiError('unavailable', { cause: error })
    : new ApiError(status === 413 ? 'too_large' : 'bad_request')
}

/** Fills `request.body`. A refusal is given, not thrown, since the guard's comes first. */
export const readJson = (request: Request, response: Response): Promise<ApiError | undefined> =>
  parseJson(request, response).then(() => undefined, refusal)

/** Runs the work with `request.file` filled. The image waits on disk, so that many at once cost no memory. */
export const withImage = async <Result>(
  settings: Settings,
  request: Request,
  response: Response,
  work: () => Promise<Result>,
): Promise<Result> => {
  const receive = async (): Promise<void> =>
    promisify(multer({ dest: incomingDir(settings), limits: IMAGE_LIMITS }).single('file'))(request, response)
  await receive().catch((error: unknown) => {
    throw refusal(error)
  })
  return work().finally(() => request.file && fs.rm(request.file.path, { force: true }))
}
