import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import net from 'node:net'
import path from 'node:path'

/** Gives the loopback port that the server got. */
export const listenOnLoopback = async (server) => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return server.address().port
}

/** A loopback port on which nothing listens. */
export const freePort = async () => {
  const server = net.createServer()
  const port = await listenOnLoopback(server)
  await once(server.close(), 'close')
  return port
}

/** Passes connections on to a loopback port. Once `frozen`, it keeps them open and drops all that they send. */
export const startLink = async (targetPort) => {
  const sockets = new Set()
  const link = { frozen: false, cut: () => sockets.forEach((socket) => socket.destroy()) }
  const server = net.createServer((near) => {
    const far = net.connect(targetPort, '127.0.0.1')
    for (const [from, to] of [[near, far], [far, near]]) {
      sockets.add(from.on('data', (bytes) => link.frozen || to.write(bytes)).on('close', () => to.destroy()).on('error', () => undefined))
    }
  })
  return Object.assign(link, { port: await listenOnLoopback(server), stop: () => server.close() && link.cut() })
}

export const CERTIFIED_NAME = 'rentals.example'

/** A throw-away certificate, as the settings that name its files. */
export const makeCertificate = (folder, name = 'server') => {
  const [TLS_CERT, TLS_KEY] = ['crt', 'key'].map((ending) => path.join(folder, `${name}.${ending}`))
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '2', '-subj', `/CN=${CERTIFIED_NAME}`, '-keyout', TLS_KEY, '-out', TLS_CERT], { stdio: 'ignore' })
  return { TLS_CERT, TLS_KEY }
}
