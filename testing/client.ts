import supertest from 'supertest'

/** `client.post(path, body)` gives a supertest request with the token set. */
export const clientOf = (url, token?) => {
  const send = (method) => (path, body?) => {
    const request = supertest(url)[method](path)
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body)
  }
  return { token, get: send('get'), post: send('post'), put: send('put'), patch: send('patch'), delete: send('delete') }
}

/** The body of a call that must succeed. */
export const ok = async (request) => {
  const response = await request
  if (response.status >= 300) {
    throw new Error(`${request.method} ${request.url} answered ${response.status}: ${response.text}`)
  }
  return response.body
}
