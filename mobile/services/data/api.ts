import {
  type AnswerOf, type Endpoint, type endpoints, IDEMPOTENCY_HEADER, type ParamsOf, pathTo, type Sent,
} from '@rental/contract'
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse, isAxiosError, isCancel } from 'axios'
import axiosRetry, { retryAfter } from 'axios-retry'
import debounce from 'lodash.debounce'
import { API_URL, REQUEST_TIMEOUT_MS } from '@/config/settings'
import { noteServerDate } from '@/services/clock'
import { probeServer } from '@/services/connection'
import { Failure, toFailure } from '@/services/failure'
import { endSession, tokenStore } from '@/services/session'

/** A read that is told to wait longer than this fails, so that the user hears why. */
const LONGEST_QUIET_WAIT_MS = 2000

/** Progress counts bytes handed to the system, whose buffer takes a while to empty on a slow link. */
const STALL_MS = 2 * REQUEST_TIMEOUT_MS

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS })

const gotNoProperAnswer = (error: unknown): boolean =>
  isAxiosError(error) && !isCancel(error) && ((error as { status?: number }).status ?? 500) >= 500

http.interceptors.response.use(undefined, (error: unknown) => {
  if (gotNoProperAnswer(error)) {
    void probeServer()
  }
  throw error
})

const mayPass = (error: AxiosError): boolean =>
  (gotNoProperAnswer(error) || error.status === 429) && retryAfter(error) <= LONGEST_QUIET_WAIT_MS

axiosRetry(http, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (count, error) => Math.max(count * 300, retryAfter(error)),
  retryCondition: (error) => error.config?.method === 'get' && mayPass(error),
})

/** A file takes as long as the link needs, and is given up only when it stops moving. */
const transferUntilStalled = async <Result>(request: AxiosRequestConfig): Promise<AxiosResponse<Result>> => {
  const stop = new AbortController()
  const giveUpSoon = debounce(() => {
    stop.abort()
    void probeServer()
  }, STALL_MS)
  giveUpSoon()
  const watching = { timeout: 0, signal: stop.signal, onUploadProgress: giveUpSoon, onDownloadProgress: giveUpSoon }
  return http.request<Result>({ ...request, ...watching }).finally(giveUpSoon.cancel)
}

/** A file comes as its bytes, and a refusal of it as the usual JSON. */
const AS_FILE: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  transformResponse: (bytes: ArrayBuffer, headers) =>
    (String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(bytes)) : bytes),
}

const transfer = <Result>(endpoint: Endpoint, request: AxiosRequestConfig): Promise<AxiosResponse<Result>> => {
  if (endpoint.upload) {
    return transferUntilStalled({ ...request, headers: { ...request.headers, 'Content-Type': 'multipart/form-data' } })
  }
  return endpoint.produces ? transferUntilStalled({ ...request, ...AS_FILE }) : http.request(request)
}

/** A hotspot's sign-in page answers 200 too. */
const isOurAnswer = ({ response, produces }: Endpoint, { data, headers }: AxiosResponse): boolean => (produces
  ? produces.some((type) => String(headers['content-type']).startsWith(type))
  : !response || typeof data === 'object')

type JsonInput<E extends Endpoint> = E extends { body: object } ? { body: Sent<E, 'body'> } : { body?: undefined }

export type CallInput<E extends Endpoint>
  = & (keyof ParamsOf<E> extends never ? { params?: undefined } : { params: ParamsOf<E> })
    & (E extends { upload: true } ? { body: FormData } : JsonInput<E>)
    & { query?: Sent<E, 'query'>, signal?: AbortSignal }

/** The input may be left out where the route needs none. */
export type CallArguments<E extends Endpoint>
  = Record<never, never> extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>]

export type Answer<E extends Endpoint> = E extends { produces: string[] } ? ArrayBuffer : AnswerOf<E>

type Routes = typeof endpoints

/** What a route takes and gives, by its name in the contract. */
export type BodyOf<Name extends keyof Routes> = NonNullable<Sent<Routes[Name], 'body'>>
export type QueryOf<Name extends keyof Routes> = NonNullable<Sent<Routes[Name], 'query'>>
export type AnswerTo<Name extends keyof Routes> = Answer<Routes[Name]>

export interface UncheckedInput {
  params?: Record<string, string>
  query?: object
  body?: unknown
  signal?: AbortSignal
  idempotencyKey?: string
}

/** `call` for code that is generic over routes. */
export const send = async <Result>(endpoint: Endpoint, input: UncheckedInput = {}): Promise<Result> => {
  const { params, query, body, signal, idempotencyKey } = input
  const token = endpoint.access === 'public' ? null : tokenStore.get()
  const request = {
    method: endpoint.method,
    url: API_URL + pathTo(endpoint, params),
    params: query,
    data: body,
    signal,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
    },
  }
  try {
    const response = await transfer<Result>(endpoint, request)
    if (!isOurAnswer(endpoint, response)) {
      throw new Failure('no_answer')
    }
    noteServerDate(response.headers.date)
    return response.data
  } catch (error) {
    const failure = toFailure(error)
    // A late answer to an earlier session must not end the present one.
    if (failure.code === 'unauthorized' && token && token === tokenStore.get()) {
      await endSession()
    }
    throw failure
  }
}

/** Calls one route of the contract. Rejects with a `Failure`. */
export const call = <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>): Promise<Answer<E>> =>
  send(endpoint, input as UncheckedInput | undefined)
