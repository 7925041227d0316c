import { promisify } from 'node:util'
import { type Endpoint, LIMITS } from '@rental/contract'
import express, { type Request, type Response } from 'express'
import multer from 'multer'
import { ApiError, invalid } from '../utils/errors'

/** Any content type is read as JSON, so a mislabelled body is never taken for an empty one. */
const readJson = promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }))

const readImage = promisify(multer({ limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 5, fieldSize: 1024 } }).single('file'))

const refusal = (error: unknown): ApiError => {
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE' ? new ApiError('too_large') : invalid('file', 'wrong_value')
  }
  return new ApiError((error as { status?: number }).status === 413 ? 'too_large' : 'bad_request')
}

/** Fills `request.body`, or `request.file` for an upload. */
export const readBody = async (endpoint: Endpoint, request: Request, response: Response): Promise<void> => {
  if (endpoint.method !== 'get') {
    await (endpoint.upload ? readImage : readJson)(request, response).catch((error: unknown) => {
      throw refusal(error)
    })
  }
}
