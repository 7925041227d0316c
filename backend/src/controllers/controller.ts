import type { AnswerOf, Checked, Endpoint, endpoints, ParamsOf } from '@rental/contract'
import type { Request, Response } from 'express'
import type { Caller } from '../middlewares/access'
import type { Services } from '../services'

type Endpoints = typeof endpoints

/** `body` and `query` check their input when called, so that a controller can answer 403, 404 and 409 before 422. */
export type Call<E extends Endpoint> = Services & Caller<E['access']> & {
  params: ParamsOf<E>
  body: () => Checked<E, 'body'>
  query: () => Checked<E, 'query'>
  request: Request
  response: Response
}

/** A file is given a piece at a time, so its size costs no memory. Its controller sets its media type. */
type Result<E extends Endpoint> = E extends { produces: string[] } ? AsyncIterable<string | Buffer> : AnswerOf<E>

export type Controller<Name extends keyof Endpoints> = (call: Call<Endpoints[Name]>) => Promise<Result<Endpoints[Name]>>

/**
 * For a write that follows slow work, such as a mail or an image, which must not hold a database connection.
 * `prepare` runs outside any transaction, and gives the write, which must use the `db` or `scope` of its own call.
 */
export interface PreparedController<Name extends keyof Endpoints> {
  prepare: (call: Call<Endpoints[Name]>) => Promise<Controller<Name>>
}

/** Controllers under the names of their endpoints. */
export type Controllers = { [Name in keyof Endpoints]: Controller<Name> | PreparedController<Name> }
